import throttle from 'lodash.throttle';
import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResumeTheme } from '../../../domain/records/resume';
import { space } from '../../../theme';
import { ResumePages, type ResumePagesProps } from './ResumePages';
import { ThemeChips } from './ThemeChips';

type Props = Omit<ResumePagesProps, 'ref'> & { onThemeChange: (theme: ResumeTheme) => void };

const THROTTLE_MS = 250;

const HeldChips = memo(ThemeChips);
const HeldPages = memo(ResumePages);

/** The first change and a new theme show at once; steady typing is followed at intervals, and never holds up a keystroke. */
function useThrottled<Value>(value: Value, theme: ResumeTheme): Value {
  const [shown, setShown] = useState(value);
  const show = useMemo(() => throttle(setShown, THROTTLE_MS), []);
  useEffect(() => void show(value), [show, value]);
  useEffect(() => void show.flush(), [show, theme]);
  useEffect(() => () => show.cancel(), [show]);
  return useDeferredValue(shown);
}

/** The pages beside an editor, under the theme chips. The records may be drafts that are not valid yet. */
export function ResumeLivePreview({ resume, entries, onThemeChange, onLayout }: Props) {
  const shown = useThrottled(
    useMemo(() => ({ resume, entries }), [resume, entries]),
    resume.theme,
  );
  return (
    <View style={styles.fill}>
      <View style={styles.chips}>
        <HeldChips theme={resume.theme} onChange={onThemeChange} />
      </View>
      <HeldPages {...shown} onLayout={onLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
