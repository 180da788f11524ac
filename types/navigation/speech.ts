export type SpeechParamList = {
  SpeakSession: undefined;
  SpeakDay: undefined;
};
