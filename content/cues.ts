/** Breaks the line before the trailing parenthesis of an exercise, which holds its options or its cue. */
export function moveCueToOwnLine(exercise: string): string {
  return exercise.replace(/ (?=\([^()]*\)$)/, '\n');
}
