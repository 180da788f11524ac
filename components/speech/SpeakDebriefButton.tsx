export function SpeakDebriefButton(_props: { sessionId: string }): null {
  return null;
}
