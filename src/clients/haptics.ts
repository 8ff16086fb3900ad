export type Haptics = {
  /** Light feedback, for each step or period boundary that a drag crosses. */
  playTick: () => void;
  /** Stronger feedback, for a lift or a snap. */
  playImpact: () => void;
};
