export function useSosVoiceSeconds(): number {
  return 0;
}
