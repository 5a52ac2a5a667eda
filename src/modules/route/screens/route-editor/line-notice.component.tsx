import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../shared';
import type { RouteEditorViewModel } from './route-editor.view-model';

/** The one thing under the map that most needs the dispatcher's attention. */
export function LineNotice({
  model,
}: {
  model: RouteEditorViewModel;
}): ReactElement | null {
  const { t } = useTranslation('route');
  const { isApproximate, layoutError } = model.preview;
  const errorProps = { tone: 'danger', icon: 'alert-circle-outline' } as const;

  if (layoutError?.field === 'polyline') {
    return (
      <Banner
        {...errorProps}
        text={layoutError.text}
        actionLabel={t('map.discardLine')}
        onPress={model.discardSourceLine}
      />
    );
  }
  if (layoutError) {
    const { stopIndex, text } = layoutError;
    return stopIndex === undefined ? (
      <Banner {...errorProps} text={text} />
    ) : (
      <Banner
        {...errorProps}
        text={t('stop.problem', { number: stopIndex + 1, text })}
        onPress={() => model.stopEditor.openStop(stopIndex)}
      />
    );
  }
  if (model.isShaping) {
    return (
      <Banner tone="primary" icon="hand-left-outline" text={t('map.shaping')} />
    );
  }
  return isApproximate ? (
    <Banner
      icon="analytics-outline"
      text={t('map.approximate')}
      actionLabel={t('map.shapeAction')}
      onPress={() => model.setIsShaping(true)}
    />
  ) : null;
}
