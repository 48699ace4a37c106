import type { ComponentType } from 'react';

export interface ScannedCode {
  /** expo-camera's name for the symbology, or `typed` for a code entered by hand. */
  type: string;
  text: string;
}

export interface ViewfinderProps {
  torch: boolean;
  /** For a camera that cannot focus close: the code is held further off, and the picture enlarged. */
  zoomed: boolean;
  onReady(): void;
  onFault(message: string): void;
}

export interface Scanner {
  /** Whether the camera may be used. With `ask`, the system asks the user where it still can. */
  isAllowed(ask: boolean): Promise<boolean>;
  /** The camera runs for as long as this is mounted. Mount one at a time: on Android each stops all others. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Only the first code of a frame is reported, so another beside it has to be covered. */
  readsOneAtATime?: boolean;
  /** Calls `listener` for each code in every frame. Gives the way to stop. */
  onCode(listener: (code: ScannedCode) => void): () => void;
}
