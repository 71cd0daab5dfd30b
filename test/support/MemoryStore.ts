export class MemoryStore {
  records;
  shouldFailWrites = false;

  constructor(records = {}) {
    this.records = { ...records };
  }

  getData(key) {
    return JSON.parse(this.records[key]).data;
  }

  async getItem(key) {
    return this.records[key] ?? null;
  }

  async getAllKeys() {
    return Object.keys(this.records);
  }

  async multiSet(entries) {
    if (this.shouldFailWrites) throw new Error('database or disk is full');
    Object.assign(this.records, Object.fromEntries(entries));
  }

  async multiRemove(keys) {
    if (this.shouldFailWrites) throw new Error('database or disk is full');
    keys.forEach((key) => delete this.records[key]);
  }
}
