export type SpeechResult =
  /** `transcripts` holds the recognizer's alternatives, most likely first. It is empty after silence. */
  | { status: 'completed'; transcripts: string[] }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' };

export interface SpeechRequest {
  /** Phrases that the recognizer should prefer. */
  contextualStrings: string[];
  /** Listens through pauses until `stopRecognition`, and gives one transcript. */
  isContinuous?: boolean;
  onPartialTranscript: (transcript: string) => void;
}

export interface SpeechRecognizer {
  /** Requests the permission if needed, and listens until the speaker stops. */
  recognizeSpeech(request: SpeechRequest): Promise<SpeechResult>;
  /** Completes the current recognition with what was heard. */
  stopRecognition(): void;
  cancelRecognition(): void;
}

export interface SpeechServices {
  speech: SpeechRecognizer;
}
