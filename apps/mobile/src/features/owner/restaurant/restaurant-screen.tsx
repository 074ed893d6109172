import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, Column, Divider, ListRow, Screen, Text } from '../../../ui';
import { useDraft } from '../draft/draft-provider';
import { ReadinessRow } from '../menu-editor/readiness-row';
import { useReviewQuery } from '../owner-queries';

export function RestaurantScreen(): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const { navigate } = useAppNavigation();
  const { restaurant, menu } = useDraft();
  const review = useReviewQuery().data;

  return (
    <Screen footer={<NextStepButton />}>
      <Column gap="xs">
        <Text role="heading" variant="display" color="primary">
          {restaurant.name}
        </Text>
        <Text variant="caption" color="muted">
          {t('restaurant.code', { code: restaurant.menuCode })}
          {review &&
            ` · ${review.publishedVersion === null ? t('publish.never') : t('history.version', { version: review.publishedVersion })}`}
        </Text>
        <Divider isDouble />
      </Column>
      <View>
        <ListRow
          icon={BookOpen}
          title={t('menu.title')}
          subtitle={t('menu.dishCount', { number: menu.dishes.length })}
          onPress={() => navigate('MenuEditor')}
        />
        <ReadinessRow />
        <ListRow
          icon={CookingPot}
          title={t('kitchen.title')}
          subtitle={t('kitchen.summary')}
          onPress={() => navigate('Kitchen')}
        />
        <ListRow icon={Languages} title={t('preview.title')} onPress={() => navigate('MenuPreview')} />
        <ListRow icon={FileSpreadsheet} title={t('import.title')} onPress={() => navigate('MenuImport')} />
        <ListRow
          icon={Printer}
          title={t('common:actions.print')}
          onPress={() => navigate('RestaurantPrint')}
        />
        <ListRow icon={Users} title={t('staff.title')} onPress={() => navigate('RestaurantStaff')} />
        <ListRow icon={Clock} title={t('history.title')} onPress={() => navigate('PublicationHistory')} />
        <ListRow icon={Settings} title={t('settings.title')} onPress={() => navigate('RestaurantSettings')} />
      </View>
    </Screen>
  );
}

function NextStepButton(): ReactElement {
  const { t } = useTranslation('owner');
  const { navigate } = useAppNavigation();
  const { menu } = useDraft();
  const review = useReviewQuery().data;
  if (review?.unpublishedChanges.length)
    return <Button label={t('publish.review')} onPress={() => navigate('PublishMenu')} />;
  return (
    <Button
      label={t(menu.dishes.length === 0 ? 'menu.start' : 'menu.edit')}
      onPress={() => navigate('MenuEditor')}
    />
  );
}
