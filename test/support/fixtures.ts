import { readFileSync } from 'node:fs';
import path from 'node:path';

export const SCENE_NAMES = [
  'acceptance',
  'everyday',
  'everyday-later',
  'edges',
  'troubled',
  'wind-down',
  'watchlist-100',
];

export function loadFixture(name) {
  return JSON.parse(readFileSync(path.join(__dirname, '../fixtures', `${name}.json`), 'utf8'));
}

export function loadScene(name) {
  return loadFixture(`scenes/${name}`);
}
