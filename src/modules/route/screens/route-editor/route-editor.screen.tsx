import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../../core';
import {
  Button,
  FieldError,
  FormField,
  IconButton,
  IconCircle,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  useScreenParams,
} from '../../../../shared';
import { BlockingShiftsSheet } from '../../components/blocking-shifts-sheet.component';
import { ColorPicker } from '../../components/color-picker.component';
import { EditorMap } from '../../components/editor-map.component';
import { ReturnRouteRow } from '../../components/return-route-row.component';
import { SortableList } from '../../components/sortable-list.component';
import { StopRow } from '../../components/stop-row.component';
import { StopSheet } from '../../components/stop-sheet.component';
import {
  buildRouteQuery,
  type Route,
} from '../../repositories/route.repository';
import { MAX_NAME_LENGTH } from '../../utils/route-draft.util';
import { LineNotice } from './line-notice.component';
import {
  useRouteEditorViewModel,
  type RouteEditorViewModel,
} from './route-editor.view-model';

const MAX_CODE_LENGTH = 16;

function StopsSection({
  model,
}: {
  model: RouteEditorViewModel;
}): ReactElement {
  const { t } = useTranslation('route');
  const { preview, stopEditor, stops } = model;
  return (
    <>
      <SectionHeader
        title={t('editor.stops')}
        action={{
          label: t('editor.addStop'),
          icon: 'add',
          onPress: stopEditor.openNewStop,
        }}
      />
      {model.stopsError ? <FieldError text={model.stopsError} /> : null}
      {stops.length === 0 ? (
        <ListGroup>
          <ListRow
            title={t('editor.noStops')}
            subtitle={t('editor.noStopsHint')}
            subtitleLineCount={0}
            leading={<IconCircle icon="location-outline" />}
          />
        </ListGroup>
      ) : (
        <SortableList
          items={stops}
          onMove={model.reorderStops}
          renderRow={(stop, index) => (
            <StopRow
              stop={stop}
              index={index}
              offsetSec={preview.offsetsSec?.[index] ?? stop.plannedOffsetSec}
              hasError={index === preview.layoutError?.stopIndex}
              onPress={() => stopEditor.openStop(index)}
              onMove={model.reorderStops}
            />
          )}
        />
      )}
    </>
  );
}

function RouteForm({ route }: { route?: Route }): ReactElement {
  const { t } = useTranslation('route');
  const model = useRouteEditorViewModel(route);
  const { control, deletion, preview, stopEditor } = model;
  return (
    <Screen
      title={t(route ? 'editor.editTitle' : 'editor.newTitle')}
      subtitle={model.subtitle}
      actions={
        route && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('deletion.action')}
            isDisabled={deletion.isPending}
            onPress={() => deletion.confirmDeletion(route)}
          />
        )
      }
      footer={
        <Button
          label={t('editor.save')}
          isBusy={model.isSaving}
          onPress={model.submitForm}
        />
      }
    >
      <ScrollContent>
        <Row align="flex-start">
          <FormField
            control={control}
            name="code"
            label={t('editor.code')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_CODE_LENGTH}
            trailing={
              <ColorPicker color={model.color} onChange={model.setColor} />
            }
            style={styles.codeField}
          />
          <FormField
            control={control}
            name="name"
            label={t('editor.name')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
            style={styles.nameField}
          />
        </Row>
        <EditorMap
          stops={model.stops}
          line={preview.line}
          color={model.color}
          isDashed={preview.isApproximate ?? true}
          isShaping={model.isShaping}
          layoutError={preview.layoutError}
          onShapingChange={model.setIsShaping}
          onStopsChange={model.setStops}
          onAddStop={stopEditor.openNewStop}
          onPressStop={stopEditor.openStop}
        />
        <LineNotice model={model} />
        <StopsSection model={model} />
        <SectionHeader title={t('editor.details')} />
        <FormField
          control={control}
          name="nameAr"
          label={t('editor.nameAr')}
          placeholder={t('editor.optional')}
          maxLength={MAX_NAME_LENGTH}
        />
        <ReturnRouteRow
          routeId={route?.id}
          returnRouteId={model.returnRouteId}
          errorText={model.returnRouteError}
          onChange={model.setReturnRouteId}
        />
      </ScrollContent>
      <StopSheet editor={stopEditor} />
      {deletion.blockingShifts && (
        <BlockingShiftsSheet
          {...deletion.blockingShifts}
          isOpen={deletion.isRefusalOpen}
          onClose={deletion.closeRefusal}
        />
      )}
    </Screen>
  );
}

function ExistingRouteForm({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation('route');
  const query = useQuery({
    ...buildRouteQuery(useServices(), routeId),
    refetchOnMount: 'always',
    refetchInterval: false,
  });
  // The form copies the route once, so it must not start from a cached one.
  const route = query.isFetchedAfterMount ? query.data : undefined;
  return route ? (
    <RouteForm route={route} />
  ) : (
    <Screen title={t('editor.editTitle')}>
      <QueryView
        query={{ data: route, error: query.error, refetch: query.refetch }}
        skeletonCardHeight={300}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function RouteEditorScreen(): ReactElement {
  const routeId = useScreenParams<'RouteEditor'>()?.routeId;
  return routeId ? (
    <ExistingRouteForm key={routeId} routeId={routeId} />
  ) : (
    <RouteForm />
  );
}

const styles = StyleSheet.create({
  codeField: { flex: 4, minWidth: 124 },
  nameField: { flex: 8 },
});
