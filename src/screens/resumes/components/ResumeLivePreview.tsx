import { StyleSheet, View } from 'react-native';
import type { ResumeTheme } from '../../../domain/records/resume';
import { space } from '../../../theme';
import { ResumePages, type ResumePagesProps } from './ResumePages';
import { ThemeChips } from './ThemeChips';

type Props = Omit<ResumePagesProps, 'ref'> & { onThemeChange: (theme: ResumeTheme) => void };

/** The pages beside an editor, under the theme chips. The records may be drafts that are not valid yet. */
export function ResumeLivePreview({ onThemeChange, ...pages }: Props) {
  return (
    <View style={styles.fill}>
      <View style={styles.chips}>
        <ThemeChips scroll theme={pages.resume.theme} onChange={onThemeChange} />
      </View>
      <ResumePages {...pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chips: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
