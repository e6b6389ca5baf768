import { useEffect, useState } from 'react';
import { createAlarmBuffer } from '../utils/alarmSound';

const GESTURE_EVENTS = ['click', 'keydown'];

/** Repeats the chime while `isRinging`. Returns true while the browser blocks sound until the next click or key. */
export default function useAlarmSound(isRinging) {
  const [audioContext, setAudioContext] = useState(null);
  const [isBlocked, setIsBlocked] = useState(() => !navigator.userActivation.hasBeenActive);

  useEffect(() => {
    const context = new AudioContext();
    const resumeContext = () => context.resume();
    context.onstatechange = () => setIsBlocked(context.state !== 'running');
    GESTURE_EVENTS.forEach(name => document.addEventListener(name, resumeContext));
    setAudioContext(context);
    return () => {
      GESTURE_EVENTS.forEach(name => document.removeEventListener(name, resumeContext));
      context.onstatechange = null;
      context.close();
    };
  }, []);

  useEffect(() => {
    if (!audioContext || !isRinging) {
      return undefined;
    }
    const source = new AudioBufferSourceNode(audioContext, {
      buffer: createAlarmBuffer(audioContext),
      loop: true,
    });
    source.connect(audioContext.destination);
    source.start();
    return () => source.stop();
  }, [audioContext, isRinging]);

  return isBlocked;
}
