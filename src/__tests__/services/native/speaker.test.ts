import { Platform } from 'react-native';
import Tts, { type Voice } from 'react-native-tts';
import { createSpeaker } from '../../../services/native/speaker';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  requestInstallData: jest.fn(),
  requestInstallEngine: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDefaultRate: jest.fn(),
  setDefaultVoice: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  voices: jest.fn(),
}));
const tts = jest.mocked(Tts);

function createVoice(id: string, overrides: Partial<Voice> = {}): Voice {
  const defaults = { language: 'de-DE', quality: 300, latency: 200 };
  return {
    id,
    name: id,
    notInstalled: false,
    networkConnectionRequired: false,
    ...defaults,
    ...overrides,
  };
}

function createSpeakerOn(platform: 'android' | 'ios', voices = [createVoice('german')]) {
  jest.replaceProperty(Platform, 'OS', platform);
  tts.getInitStatus.mockResolvedValue('success');
  tts.voices.mockResolvedValue(voices);
  return createSpeaker();
}

afterEach(() => jest.resetAllMocks());

describe('checkVoice', () => {
  it('is false when the engine rejects de-DE', async () => {
    const speaker = createSpeakerOn('ios');
    tts.setDefaultLanguage.mockRejectedValue({ code: 'not_found' });

    expect(await speaker.checkVoice()).toBe(false);
    expect(tts.setDefaultLanguage).toHaveBeenCalledWith('de-DE');
  });

  it('is false when Android has no engine', async () => {
    const speaker = createSpeakerOn('android');
    tts.getInitStatus.mockRejectedValue({ code: 'no_engine' });

    expect(await speaker.checkVoice()).toBe(false);
  });

  it('is false when every German voice needs the network or a download', async () => {
    const speaker = createSpeakerOn('android', [
      createVoice('remote', { networkConnectionRequired: true }),
      createVoice('absent', { notInstalled: true }),
      createVoice('english', { language: 'en-GB' }),
    ]);

    expect(await speaker.checkVoice()).toBe(false);
  });

  it('is true when an engine accepts de-DE and lists no voices', async () => {
    expect(await createSpeakerOn('android', []).checkVoice()).toBe(true);
  });

  it('selects the offline de-DE voice of the highest quality on Android', async () => {
    await createSpeakerOn('android', [
      createVoice('austrian', { language: 'de-AT', quality: 500 }),
      createVoice('normal'),
      createVoice('high', { quality: 400 }),
    ]).checkVoice();

    expect(tts.setDefaultVoice).toHaveBeenCalledWith('high');
  });

  it('finds a voice that was installed after the previous check', async () => {
    const speaker = createSpeakerOn('android', [createVoice('german', { notInstalled: true })]);
    await speaker.checkVoice();
    tts.voices.mockResolvedValue([createVoice('german')]);

    expect(await speaker.checkVoice()).toBe(true);
  });
});

describe('speak', () => {
  it.each([
    ['android', 0.5, 0.5],
    ['android', 1.5, 1.5],
    ['ios', 0.5, 0.25],
    ['ios', 1, 0.5],
    ['ios', 1.5, 0.583],
  ] as const)('on %s passes the multiplier %d as %d', async (platform, rate, expectedRate) => {
    await createSpeakerOn(platform).speak('der Apfel', rate);

    expect(tts.setDefaultRate).toHaveBeenCalledWith(expect.closeTo(expectedRate), true);
  });

  it('empties the queue before it speaks', async () => {
    await createSpeakerOn('ios').speak('der Apfel', 1);

    expect(tts.stop).toHaveBeenCalledWith(false);
    expect(tts.stop.mock.invocationCallOrder[0]).toBeLessThan(
      tts.speak.mock.invocationCallOrder[0]!,
    );
  });

  it('ignores the silent switch on iOS', async () => {
    await createSpeakerOn('ios').speak('der Apfel', 1);

    expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  it('speaks only the last of two overlapping requests', async () => {
    const speaker = createSpeakerOn('android');

    await Promise.all([speaker.speak('der Apfel', 1), speaker.speak('die Birne', 1)]);

    expect(tts.speak.mock.calls).toEqual([['die Birne']]);
  });

  it('rejects instead of using a voice of another language', async () => {
    const speaker = createSpeakerOn('android', [createVoice('english', { language: 'en-GB' })]);

    await expect(speaker.speak('der Apfel', 1)).rejects.toThrow('No offline de-DE voice');
  });
});

describe('installVoice', () => {
  it('opens the voice data installer on Android', async () => {
    await createSpeakerOn('android').installVoice?.();

    expect(tts.requestInstallData).toHaveBeenCalledTimes(1);
  });

  it('opens the store when Android has no engine', async () => {
    const speaker = createSpeakerOn('android');
    tts.getInitStatus.mockRejectedValue({ code: 'no_engine' });

    await speaker.installVoice?.();

    expect(tts.requestInstallEngine).toHaveBeenCalledTimes(1);
  });

  it('is absent on iOS', () => {
    expect(createSpeakerOn('ios').installVoice).toBeUndefined();
  });
});
