import type { components } from './schema';

type Schemas = components['schemas'];

export type AppleCredential = Schemas['AppleSignIn'];
export type Changes = Schemas['Changes'];
export type ErrorBody = Schemas['Error'];
export type ErrorCode = Schemas['ErrorCode'];
export type Export = Schemas['Export'];
export type FavouriteRecord = Schemas['Favourite'];
export type GoogleCredential = Schemas['GoogleSignIn'];
export type PullResult = Schemas['PullResult'];
export type PushResult = Schemas['PushResult'];
export type QuizContent = Schemas['QuizContent'];
export type QuizSessionRecord = Schemas['QuizSession'];
export type Session = Schemas['Session'];
export type SignInResult = Schemas['SignInResult'];

export const MAX_FAVOURITES_PER_PAGE = 1000;
export const MAX_QUIZ_SESSIONS_PER_PAGE = 100;

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** How the client reaches a server. */
export interface ServerConnection {
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
}
