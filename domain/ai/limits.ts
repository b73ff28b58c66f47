/** Covers every step of a request on the server: transcription, the model, moderation and speech. */
export const AI_DEADLINE_MS = 20_000;

/** Applies to a chat message, a text to translate and a transcript. */
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_SCENARIO_LENGTH = 200;
/** How many earlier messages of a thread the model receives. */
export const HISTORY_WINDOW_SIZE = 12;

export const MAX_PRACTICE_WORD_COUNT = 10;
/** A longer card front is a sentence, not a word or phrase. */
export const MAX_TERM_LENGTH = 40;

export const MIN_RECORDING_MS = 500;
export const MAX_RECORDING_MS = 30_000;
export const MAX_AUDIO_BYTES = 1_050_000;

export const MAX_GENERATED_CARD_COUNT = 20;
export const MAX_EXCLUDED_FRONT_COUNT = 200;
export const MAX_CARD_SOURCE_LENGTHS = { topic: 200, text: 5000 } as const;
