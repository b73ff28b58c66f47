import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from './controls';

export async function chooseCourseAction(title, actionName) {
  await openTab('My courses');
  await pressButton(`Options for “${title}”`);
  await pressButton(actionName);
}

/** FlashList positions its cells absolutely, so their order in the tree is not the order on screen. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Waits until the editor or the browser lists exactly these cards, in this order. */
export function expectListedFronts(expectedFronts) {
  return waitFor(() => {
    const texts = screen
      .queryAllByTestId('card-row-front')
      .sort((first, second) => getRowIndex(first) - getRowIndex(second));
    expect(texts.map((text) => text.props.children)).toEqual(expectedFronts);
  });
}
