import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListGroup,
  QueryView,
  Screen,
  ScrollContent,
} from '../../../../shared';
import { DeletionRequestRow } from '../../components/deletion-request-row.component';
import { ErasurePreview } from '../../components/erasure-preview.component';
import { useDeletionRequestViewModel } from './deletion-request.view-model';

export function DeletionRequestScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { query, isErasing, confirmErasure, goBack } =
    useDeletionRequestViewModel();
  const preview = query.data?.preview;
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        query.data &&
        preview && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('deletion.complete')}
            isBusy={isErasing}
            isDisabled={preview.hasActiveShift}
            onPress={() => confirmErasure(query.data.user.name)}
          />
        )
      }
    >
      <QueryView query={query} skeletonCardHeight={80}>
        {request => (
          <ScrollContent onRefresh={query.refetch}>
            <ListGroup>
              <DeletionRequestRow request={request} />
            </ListGroup>
            {preview ? (
              <ErasurePreview preview={preview} />
            ) : (
              <EmptyState
                icon="shield-checkmark-outline"
                tone="success"
                title={t('deletion.doneTitle')}
                message={t('deletion.doneMessage')}
                action={{ label: t('deletion.backToList'), onPress: goBack }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
