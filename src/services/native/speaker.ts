import { Platform } from 'react-native';
import Tts, { type Voice } from 'react-native-tts';
import type { Speaker } from '../types';

const LANGUAGE_TAG = 'de-DE';
/** AVSpeechUtterance takes a rate strictly between 0 and 1, where 0.5 is normal speed. */
const IOS_NORMAL_RATE = 0.5;
/** Above normal speed the iOS scale is steeper: 1 is about four times as fast. */
const IOS_MAX_MULTIPLIER = 4;

function convertToIosRate(multiplier: number): number {
  return multiplier <= 1
    ? multiplier * IOS_NORMAL_RATE
    : IOS_NORMAL_RATE + ((multiplier - 1) / (IOS_MAX_MULTIPLIER - 1)) * (1 - IOS_NORMAL_RATE);
}

function isOfflineGermanVoice(voice: Voice): boolean {
  return /^de\b/.test(voice.language) && !voice.notInstalled && !voice.networkConnectionRequired;
}

function compareVoices(first: Voice, second: Voice): number {
  const languageOrder =
    Number(second.language === LANGUAGE_TAG) - Number(first.language === LANGUAGE_TAG);
  return languageOrder || second.quality - first.quality;
}

/** Android accepts a language whose only voices need the network or a download. */
async function selectAndroidVoice(): Promise<boolean> {
  const voices = await Tts.voices();
  const [bestVoice] = voices.filter(isOfflineGermanVoice).sort(compareVoices);
  if (bestVoice) {
    await Tts.setDefaultVoice(bestVoice.id);
  }
  // Some engines list no voices at all; `setDefaultLanguage` is then the only evidence.
  return bestVoice !== undefined || voices.length === 0;
}

async function selectVoice(): Promise<boolean> {
  await Tts.getInitStatus();
  await Tts.setDefaultLanguage(LANGUAGE_TAG);
  await Tts.setIgnoreSilentSwitch('ignore');
  return Platform.OS === 'android' ? selectAndroidVoice() : true;
}

async function installAndroidVoice(): Promise<void> {
  const hasEngine = await Tts.getInitStatus().then(
    () => true,
    () => false,
  );
  await (hasEngine ? Tts.requestInstallData() : Tts.requestInstallEngine());
}

export function createSpeaker(): Speaker {
  let voiceSelection: Promise<boolean> | undefined;
  /** Incremented by `speak`, so that a superseded call stays silent. */
  let latestRequestId = 0;

  function checkVoice() {
    voiceSelection = selectVoice().catch(() => false);
    return voiceSelection;
  }

  return {
    checkVoice,
    async speak(text, rate) {
      const requestId = ++latestRequestId;
      if (!(await (voiceSelection ?? checkVoice()))) {
        throw new Error(`No offline ${LANGUAGE_TAG} voice is installed`);
      }
      // `Tts.speak` appends to a queue.
      await Tts.stop(false);
      await Tts.setDefaultRate(Platform.OS === 'android' ? rate : convertToIosRate(rate), true);
      if (requestId === latestRequestId) {
        await Tts.speak(text);
      }
    },
    installVoice: Platform.OS === 'android' ? installAndroidVoice : undefined,
  };
}
