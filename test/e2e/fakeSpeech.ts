import type { Page } from '@playwright/test';

export interface RecordedUtterance {
  text: string;
  rate: number;
}

/** Runs in the page: replaces the Web Speech API with one that reports each utterance. */
function installSpeechSynthesis() {
  const synthesis = Object.assign(new EventTarget(), {
    getVoices: () =>
      sessionStorage.getItem('fakeSpeech.hasVoice') === 'false'
        ? []
        : [{ name: 'Fake German', lang: 'de-DE', localService: true }],
    cancel: () => undefined,
    speak: (utterance: SpeechSynthesisUtterance) => {
      Reflect.get(window, 'recordUtterance')({ text: utterance.text, rate: utterance.rate });
      setTimeout(() => utterance.dispatchEvent(new Event('end')));
    },
  });
  Object.defineProperty(window, 'speechSynthesis', { value: synthesis });
  // The real `voice` setter rejects an object that the browser did not create.
  Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { set: () => undefined });
}

function setHasVoice(hasVoice: boolean) {
  sessionStorage.setItem('fakeSpeech.hasVoice', String(hasVoice));
  window.speechSynthesis.dispatchEvent(new Event('voiceschanged'));
}

/** The test's handle on the fake `speechSynthesis` of one page. */
export class FakeSpeech {
  readonly utterances: RecordedUtterance[] = [];

  private constructor(private readonly page: Page) {}

  static async install(page: Page): Promise<FakeSpeech> {
    const speech = new FakeSpeech(page);
    await page.exposeFunction('recordUtterance', (utterance: RecordedUtterance) => {
      speech.utterances.push(utterance);
    });
    await page.addInitScript(installSpeechSynthesis);
    return speech;
  }

  getSpokenTexts(): string[] {
    return this.utterances.map((utterance) => utterance.text);
  }

  /** Call after `page.goto`. The change survives a reload. */
  removeVoice(): Promise<void> {
    return this.page.evaluate(setHasVoice, false);
  }
}
