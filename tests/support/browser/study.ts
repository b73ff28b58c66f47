import { expect } from '@playwright/test';

/** Resolves once the card has flipped, which is when the grade buttons start to accept a press. */
export async function showAnswer(page) {
  await page.getByTestId('show-answer').click();
  await page.getByTestId('grade-4').click({ trial: true });
}

export async function pressGrade(page, grade) {
  await page.getByTestId(`grade-${grade}`).click();
  await expect(page.getByTestId(`grade-${grade}`)).toBeHidden();
}

export async function gradeCards(page, grades) {
  for (const grade of grades) {
    await page.getByTestId('show-answer').click();
    await pressGrade(page, grade);
  }
}
