/**
 * Variables to start a recogniser's process with. glibc otherwise gives each thread a heap of its own
 * that never shrinks, which costs about 130 MB. It reads the setting only as a process starts.
 */
export const RECOGNISER_ENVIRONMENT = { MALLOC_ARENA_MAX: '1' };

/**
 * Node's flags for that process. V8 otherwise collects its whole heap once a card, which takes 40 ms.
 * A small young generation gives back the memory that this costs.
 */
export const RECOGNISER_FLAGS = ['--heap-growing-percent=200', '--max-semi-space-size=8'];
