import type { AppPage } from '../e2e/AppPage';
import type { FakeSpeech } from '../e2e/fakeSpeech';

export interface SceneContext {
  /** A fresh install, open on Search. */
  app: AppPage;
  speech: FakeSpeech;
  /** Saves `screenshots/<variant>/<name>.png`. */
  capture: (name: string) => Promise<void>;
}

/** Scenes by name. A scene can capture several states. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;
