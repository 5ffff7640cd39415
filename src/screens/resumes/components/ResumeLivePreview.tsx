import throttle from 'lodash.throttle';
import { memo, startTransition, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResumeTheme } from '../../../domain/records/resume';
import { space } from '../../../theme';
import { ResumePages, type ResumePagesProps } from './ResumePages';
import { ThemeChips } from './ThemeChips';

type Props = Omit<ResumePagesProps, 'ref'> & { onThemeChange: (theme: ResumeTheme) => void };

const THROTTLE_MS = 250;

const HeldChips = memo(ThemeChips);
const HeldPages = memo(ResumePages);

/**
 * The first change and a new theme show at once. Steady typing is followed at intervals, each time
 * just after a key, when the next is furthest away; a timer would fire in its path.
 */
function useThrottled<Value>(value: Value, theme: ResumeTheme): Value {
  const [shown, setShown] = useState(value);
  const show = useCallback((next: Value) => startTransition(() => setShown(next)), []);
  const showIfDue = useMemo(() => throttle(show, THROTTLE_MS, { trailing: false }), [show]);
  useEffect(() => showIfDue.cancel(), [showIfDue, theme]);
  useEffect(() => {
    showIfDue(value);
    const pause = setTimeout(() => show(value), THROTTLE_MS);
    return () => clearTimeout(pause);
  }, [show, showIfDue, value]);
  return shown;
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
