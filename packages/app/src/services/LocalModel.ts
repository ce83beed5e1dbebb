import type { AiLabel } from "@pendage/shared";
import type { SpeechRecognizer } from "./SpeechRecognizer";

/** Recognition and dictation on the phone. No method sends anything over the network. */
export interface LocalModel extends SpeechRecognizer {
  /** Returns the likeliest names of each category, best first. */
  classify(imageUri: string): Promise<AiLabel[]>;
  /** Returns a score in [0, 1] that the image shows a pen, hammer, coin or other scale. */
  detectScale(imageUri: string): Promise<number>;
}
