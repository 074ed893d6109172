import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ErrorBanner, ListRow, useTheme, type IconComponent } from '../../ui';

interface RequestRowProps {
  title: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => Promise<void>;
}

/** A list row that shows the progress and the failure of its request. */
export function RequestRow({ onPress, ...content }: RequestRowProps): ReactElement {
  const { colors } = useTheme();
  const { mutate, error, isPending } = useMutation({ mutationFn: onPress });
  return (
    <>
      <ListRow
        {...content}
        onPress={isPending ? undefined : mutate}
        trailing={isPending && <ActivityIndicator color={colors.primary} />}
      />
      {error && <ErrorBanner error={error} onRetry={mutate} />}
    </>
  );
}
