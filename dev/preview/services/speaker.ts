import type { Speaker } from '../../../src/services/types';

const VOICE_LOAD_TIMEOUT_MS = 1000;

/** Chromium loads its voices asynchronously, and fires no event if it has none. */
async function loadVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

async function findGermanVoice(): Promise<SpeechSynthesisVoice | undefined> {
  return (await loadVoices()).find((voice) => voice.lang.startsWith('de'));
}

export const speaker: Speaker = {
  async checkVoice() {
    return (await findGermanVoice()) !== undefined;
  },
  async speak(text, rate) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = 'de-DE';
    utterance.voice = (await findGermanVoice()) ?? null;
    utterance.rate = rate;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },
};
