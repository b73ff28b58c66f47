import { expect } from '@playwright/test';

/** From Home: searches the catalog for `title` and opens that course. */
export async function openCourseDetail(page, title) {
  await page.getByRole('tab').nth(1).click();
  await page.getByTestId('catalog-search').fill(title);
  await page.getByTestId('catalog-row').filter({ hasText: title }).first().click();
}

export async function downloadOpenCourse(page) {
  await page.getByTestId('download-course').click();
  await expect(page.getByTestId('download-state-ready')).toBeVisible();
}

/** Resolves to a list that gains an item whenever a media element plays to its end. Call before opening the app. */
export async function recordFinishedPlaybacks(page) {
  const playbacks = [];
  await page.exposeFunction('recordPlayback', (playback) => playbacks.push(playback));
  await page.addInitScript(`
    const { play } = HTMLMediaElement.prototype;
    function recordEnd({ target }) {
      if (!target.ended) return;
      recordPlayback({ uri: target.currentSrc, durationSeconds: target.duration, videoWidth: target.videoWidth });
    }
    HTMLMediaElement.prototype.play = function () {
      // The app releases an audio element before its "ended" event, which follows the last "timeupdate".
      this.addEventListener('timeupdate', recordEnd, { capture: true });
      return play.call(this);
    };
  `);
  return playbacks;
}
