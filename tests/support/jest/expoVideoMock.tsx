import { EventEmitter } from 'node:events';

import { useMemo } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer {
  events = new EventEmitter();
  playbackRate = 1;
  playing = false;
  /** The playback rate of each play from the start. */
  replayRates = [];
  uri;

  constructor(uri) {
    this.uri = uri;
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  replay() {
    this.playing = true;
    this.replayRates.push(this.playbackRate);
  }

  pause() {
    this.playing = false;
  }
}

// expo-video throws on import without its native module.
export function useVideoPlayer(uri) {
  return useMemo(() => new FakeVideoPlayer(uri), [uri]);
}

/** Tests reach the player through this view's `player` prop. */
export function VideoView(props) {
  return <View testID="video-view" {...props} />;
}
