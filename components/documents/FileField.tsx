import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Item } from '@/components/ui/Item';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { pickDocument, type PickedFile, pickPhoto, takePhoto } from '@/lib/device/pick-file';
import { describeError } from '@/lib/format/problems';
import type { QueuedFile } from '@/lib/sync/send-write';
import { DOCUMENT_TYPES, requireFileSize } from '@/shared/files';
import { LIMITS, megabytes } from '@/shared/limits';

import { describeFile } from './document-looks';

/** Just picked, or still queued from an upload that was not saved. */
export type ChosenFile = PickedFile | QueuedFile;

interface Props {
  value: ChosenFile | null;
  error: string | undefined;
  /** Only a document's name is worth suggesting as a title: a photo's is a serial number. */
  onPick(file: PickedFile, suggestedTitle: string): void;
  onClear(): void;
}

const SOURCES = [
  { source: 'files', icon: 'folder-open-outline' },
  { source: 'photos', icon: 'images-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

const PICKERS = {
  files: () => pickDocument([...DOCUMENT_TYPES]),
  photos: () => pickPhoto(),
  camera: takePhoto,
};

export function FileField({ value, error, onPick, onClear }: Props): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { colors } = useTheme();
  const [problem, setProblem] = useState<string>();
  const [isCameraDenied, setCameraDenied] = useState(false);
  const label = t('file.label');

  async function pickFrom(source: keyof typeof PICKERS): Promise<void> {
    const file = await PICKERS[source]();
    if (file === 'denied') {
      setCameraDenied(true);
      return pickFrom('files');
    }
    if (!file) return;
    requireFileSize(file.sizeBytes, LIMITS.fileBytes);
    onPick(file, source === 'files' ? file.name.replace(/\.\w+$/, '') : t('file.photo'));
  }

  function pick(source: keyof typeof PICKERS): void {
    setProblem(undefined);
    pickFrom(source).catch((failure: unknown) => setProblem(describeError(failure)));
  }

  if (value) {
    return (
      <Field label={label}>
        <Card style={styles.chosen}>
          <Item
            leading={<IconDisc name="attach" />}
            title={'name' in value ? value.name : t('file.chosenBefore')}
            subtitle={describeFile(value)}
            trailing={
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('common:actions.clear', { name: label })}
                onPress={onClear}
              />
            }
          />
        </Card>
      </Field>
    );
  }

  const limits = t('file.limits', { limitMb: megabytes(LIMITS.fileBytes) });
  return (
    <Field
      label={label}
      hint={isCameraDenied ? t('file.cameraDenied') : limits}
      error={problem ?? error}
    >
      <Row gap="small" style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            label={t(`file.sources.${source}`)}
            onPress={() => pick(source)}
            style={[styles.source, { backgroundColor: colors.secondaryTint }]}
          >
            <Icon name={icon} size={26} color="secondary" />
            <Text variant="label" color="secondary" centered>
              {t(`file.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingEnd: SPACE.tight },
  sources: { alignItems: 'stretch' },
  source: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.inside,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
  },
});
