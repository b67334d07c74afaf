import type { Speaker } from '../src/services/types';

export class FakeSpeaker implements Speaker {
  hasVoice = true;
  readonly utterances: { text: string; rate: number }[] = [];

  get spokenTexts(): string[] {
    return this.utterances.map((utterance) => utterance.text);
  }

  async checkVoice(): Promise<boolean> {
    return this.hasVoice;
  }

  async speak(text: string, rate: number): Promise<void> {
    this.utterances.push({ text, rate });
  }
}
