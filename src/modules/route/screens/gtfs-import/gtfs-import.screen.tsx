import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ItemList,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  useErrorText,
  useFormatters,
} from '../../../../shared';
import {
  OutcomeCard,
  ProgressCard,
} from '../../components/import-cards.component';
import {
  MAX_FEED_MB,
  type GtfsImport,
} from '../../repositories/gtfs.repository';
import { useGtfsImportViewModel } from './gtfs-import.view-model';

export function GtfsImportScreen(): ReactElement {
  const { t } = useTranslation('route');
  const format = useFormatters();
  const getErrorText = useErrorText();
  const model = useGtfsImportViewModel();
  const { query, uploadError, uploadingFile } = model;
  const skipped = (!uploadingFile && query.data?.result?.skipped) || [];

  function renderStatus(gtfsImport: GtfsImport | null): ReactElement | null {
    if (uploadingFile) {
      return (
        <ProgressCard
          phase="uploading"
          fileName={uploadingFile.name}
          fraction={model.uploadFraction}
        />
      );
    }
    if (gtfsImport?.status === 'running') {
      return (
        <ProgressCard
          phase="importing"
          fileName={gtfsImport.fileName}
          fraction={gtfsImport.progress}
        />
      );
    }
    return gtfsImport && <OutcomeCard gtfsImport={gtfsImport} />;
  }

  return (
    <Screen
      title={t('gtfs.title')}
      subtitle={t('gtfs.subtitle')}
      footer={
        <Button
          icon="document-outline"
          label={t(query.data ? 'gtfs.chooseAnother' : 'gtfs.choose')}
          isDisabled={model.isBusy}
          onPress={model.chooseFile}
        />
      }
    >
      <QueryView query={query} skeletonCardHeight={140}>
        {gtfsImport => (
          <ItemList
            items={skipped.map((route, index) => ({ ...route, index }))}
            getKey={route => String(route.index)}
            onRefresh={query.refetch}
            header={
              <>
                {uploadError && (
                  <Banner
                    tone="danger"
                    icon="alert-circle-outline"
                    text={getErrorText(uploadError)}
                  />
                )}
                {renderStatus(gtfsImport)}
                {skipped.length > 0 && (
                  <SectionHeader
                    title={format.joinParts(
                      t('gtfs.skipped'),
                      String(skipped.length),
                    )}
                  />
                )}
              </>
            }
            renderRow={route => (
              <ListRow
                title={format.joinParts(route.code, route.name)}
                subtitle={t(`gtfs.reasons.${route.reason}`)}
              />
            )}
            empty={
              gtfsImport || uploadingFile ? (
                <></>
              ) : (
                <EmptyState
                  icon="cloud-upload-outline"
                  title={t('gtfs.introTitle')}
                  message={t('gtfs.introMessage', { limitMb: MAX_FEED_MB })}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
