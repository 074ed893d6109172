import type { ErrorCode } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image } from 'react-native';
import { getErrorCode } from '../../api/get-error-code';
import {
  Banner,
  BORDER_RADIUS,
  Button,
  Column,
  createStyles,
  ErrorBanner,
  ListRow,
  Row,
  useTheme,
} from '../../ui';
import type { PhotoPage } from './use-photo-pages';

const MESSAGE_KEYS = [
  ['photo_without_text', 'photos.withoutText'],
  ['photo_unreadable', 'photos.unreadable'],
  ['invalid_photo', 'photos.unreadable'],
  ['photo_too_dense', 'photos.tooLarge'],
  ['payload_too_large', 'photos.tooLarge'],
  ['ocr_unavailable', 'photos.busy'],
] as const satisfies readonly (readonly [ErrorCode, string])[];

function PhotoErrorBanner({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation(['paper', 'common']);
  const [code, messageKey] = MESSAGE_KEYS.find(([knownCode]) => knownCode === getErrorCode(error)) ?? [];
  if (!messageKey) return <ErrorBanner error={error} onRetry={onRetry} />;
  const action =
    code === 'ocr_unavailable' ? { label: t('common:actions.retry'), onPress: onRetry } : undefined;
  return <Banner tone="red" message={t(messageKey)} action={action} />;
}

interface PhotoPageRowProps {
  page: PhotoPage;
  pageNumber: number;
  onRemove: () => void;
}

export function PhotoPageRow({
  page: { photo, linesQuery },
  pageNumber,
  onRemove,
}: PhotoPageRowProps): ReactElement {
  const { t } = useTranslation(['paper', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { isFetching, isSuccess, error, refetch } = linesQuery;
  const title = t('photos.page', { number: pageNumber });
  const removeLabel = isFetching ? t('common:actions.cancel') : t('common:actions.remove');
  const readyLabel = isSuccess ? t('photos.ready') : undefined;

  return (
    <Column gap="sm">
      <ListRow
        title={title}
        subtitle={isFetching ? t('photos.reading') : readyLabel}
        leading={<Image source={{ uri: photo.thumbnailUri }} style={styles.thumbnail} />}
        trailing={
          <Row>
            {isFetching && <ActivityIndicator aria-label={t('photos.reading')} color={colors.primary} />}
            <Button
              variant="plain"
              label={removeLabel}
              accessibilityLabel={`${removeLabel}, ${title}`}
              onPress={onRemove}
            />
          </Row>
        }
      />
      {error && <PhotoErrorBanner error={error} onRetry={refetch} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { width: 48, height: 64, borderRadius: BORDER_RADIUS, backgroundColor: colors.rule },
}));
