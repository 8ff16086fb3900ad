/** Provided by Hermes, but missing from React Native's type declarations. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
