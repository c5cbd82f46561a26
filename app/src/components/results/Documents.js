import { View } from 'react-native';
import { radius, themedSheet } from '../../constants/theme';
import { GENERAL_FAILURE } from '../../constants/wording';
import { usePdf, useUnsavedFiles } from '../../hooks/useAttachments';
import { useIsOffline } from '../../hooks/useSession';
import { pdfsOf } from '../../utils/results';
import { counted } from '../../utils/words';
import { Across, Button, Down, Icon, Notice, Text } from '../common';

function Document({ result, pdf, name }) {
  const styles = useStyles();
  const { run, progress, error, isPending, variables: verb } = usePdf(result, pdf);
  const percent = Math.round(progress * 100);
  const failure = useIsOffline()
    ? 'This PDF is not on your phone yet. Open it once with a connection.'
    : GENERAL_FAILURE;

  return (
    <Down gap="small">
      <Across wraps gap="small">
        <Button
          grows
          icon="document-text-outline"
          label={`Open ${name}`}
          isBusy={isPending && verb === 'open'}
          onPress={() => run('open')}
        />
        <Button
          kind="soft"
          icon="share-outline"
          label="Share"
          aria-label={`Share ${name}`}
          isBusy={isPending && verb === 'share'}
          onPress={() => run('share')}
        />
      </Across>
      {progress !== null && (
        <Down
          accessible
          role="progressbar"
          aria-label="Downloading"
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          gap="tight"
        >
          <View style={styles.track}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
          <Text kind="secondary">{`Downloading, ${percent}%`}</Text>
        </Down>
      )}
      {error && (
        <Notice isNews tone="bad" message={failure}>
          <Button kind="plain" label="Try again" onPress={() => run(verb)} />
        </Notice>
      )}
    </Down>
  );
}

export function Documents({ result }) {
  const pdfs = pdfsOf(result);
  return pdfs.map((pdf) => (
    <Document
      key={pdf.id}
      result={result}
      pdf={pdf}
      name={pdfs.length > 1 ? `PDF: ${pdf.title}` : 'PDF report'}
    />
  ));
}

export function SavedMark({ result }) {
  const unsaved = useUnsavedFiles(result);
  if (!unsaved) return null;

  const isWhole = unsaved.length === 0;
  return (
    <Across gap="small">
      <Icon
        name={isWhole ? 'checkmark-circle' : 'cloud-download-outline'}
        size={18}
        tone={isWhole ? 'good' : 'muted'}
      />
      <Text kind="secondary">
        {isWhole
          ? 'Saved on this phone'
          : `${counted(unsaved.length, 'file')} will be kept for offline use once opened`}
      </Text>
    </Across>
  );
}

const useStyles = themedSheet((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  done: { height: '100%', backgroundColor: colors.bright },
}));
