export interface Chime {
  /** Sounds and vibrates once, for about a second. Never throws: the screen says the same. */
  ring(): void;
}
