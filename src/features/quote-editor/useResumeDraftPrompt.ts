export function useResumeDraftPrompt(): void {}
