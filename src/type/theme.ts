export type ToneName = 'brand' | 'neutral' | 'green' | 'amber' | 'red';

export interface Tone {
  /** For icons, and for text on a card. */
  accent: string;
  container: string;
  onContainer: string;
}

export interface Palette {
  isDark: boolean;
  brand: string;
  /** Text on any tone's accent. */
  onAccent: string;
  page: string;
  surface: string;
  mutedFill: string;
  text: string;
  secondaryText: string;
  placeholderText: string;
  strongOutline: string;
  outline: string;
  cardShadow: string;
  tones: Record<ToneName, Tone>;
}
