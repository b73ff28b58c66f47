import { z } from 'zod';

import { type CourseText, describeCourse } from '@/content/courseText';
import { moveCueToOwnLine } from '@/content/cues';
import { readSourceTable, requiredCellSchema } from '@/content/sourceTable';
import type { Level } from '@/domain/level';

const EXAM_LEVELS: Readonly<Record<string, Level>> = {
  ket: 'A2',
  fce: 'B2',
  cae: 'C1',
  cpe: 'C2',
  toefl: 'C1',
  ielts: 'B2',
  bec: 'B2',
};

const taskSchema = z.object({
  id: requiredCellSchema,
  task: requiredCellSchema,
  prompt: requiredCellSchema,
  answer: requiredCellSchema,
  note: requiredCellSchema,
});

/** Starts a line for the sentence to complete or judge, and another for the cue. */
function formatPrompt(prompt: string): string {
  return moveCueToOwnLine(prompt).replace(/ (?=→|Statement:|Summary:)/, '\n');
}

function buildExamCourse(examName: string, level: Level): CourseText {
  const description = describeCourse(
    'exam',
    { langFrom: 'en', langTo: 'en' },
    {
      variant: examName,
      placeholders: { exam: examName.toUpperCase() },
      descriptionKeys: [`exam.${examName}.description`],
      creditKeys: ['credits.exam'],
    },
  );
  return {
    manifest: { ...description, series: 'grammar', level, premium: true, productId: description.key },
    cards: readSourceTable(`exams/${examName}`, taskSchema).map(({ id, task, prompt, answer, note }) => ({
      key: id,
      front: `${task}\n\n${formatPrompt(prompt)}`,
      back: answer,
      note,
      // These tasks are written ones, and their cues and options do not read aloud well.
      speech: null,
    })),
  };
}

export function buildExamCourses(): CourseText[] {
  return Object.entries(EXAM_LEVELS).map(([examName, level]) => buildExamCourse(examName, level));
}
