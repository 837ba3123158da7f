import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../../i18n';
import { writeLength } from '../../../i18n/write';
import { anchorOf, markAt, swingRadiusM, tackleOf } from '../../../lib/anchor/ground';
import { firstSector, fitSector, SECTOR_HANDLES, withHandleAt } from '../../../lib/anchor/sector';
import type { AnchorSession } from '../../../lib/anchor/session';
import { bearingTo, metresBetween, type LatLon } from '../../../lib/geo/sphere';
import { useUnits } from '../../../store/settings';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ChartFrame } from '../../../ui/ChartFrame';
import { Chip } from '../../../ui/Chip';
import { confirmDiscard } from '../../../ui/confirm';
import { Page } from '../../../ui/Page';
import { Row, SwitchRow } from '../../../ui/Row';
import { Inline } from '../../../ui/Stack';
import { useBackButton } from '../../../ui/useBackButton';
import { SeaChart } from '../../charts/SeaChart';
import { useAnchorTide } from '../../tides/useAnchorTide';
import { WHOLE_TRAIL } from '../scene/trailScene';
import { BearingSheet } from '../setup/BearingSheet';
import { questionPlan } from '../setup/questionPlan';
import { RadiusSum, TackleFields } from '../setup/TackleFields';
import { useTackleForm } from '../setup/tackleForm';
import { TideLines } from '../TideLines';
import { useWatchScene } from '../useWatchScene';
import { useWatchStatus } from '../useWatchStatus';
import { applyPlan } from './applyPlan';
import { StatusLine } from '../StatusLine';

/** Works on a draft: the watch goes on by its old numbers until "Apply". */
export function AdjustView({ session, onClose }: { session: AnchorSession; onClose: () => void }) {
  const form = useTackleForm(tackleOf(session), session.soundedAt);
  const [anchor, setAnchor] = useState(anchorOf(session));
  const [sector, setSector] = useState(session.sector ?? null);
  const [byBearing, setByBearing] = useState(false);
  const boat = useWatchStatus().lying?.fix ?? null;
  const unit = useUnits().length;
  useBackButton(async () => (!form.dirty || (await confirmDiscard())) && onClose(), useIsFocused());

  const tackle = form.tackle ?? session;
  const radiusM = swingRadiusM(tackle);
  const draft = {
    ...tackle,
    ...markAt(anchor),
    sector: sector && fitSector(sector, radiusM),
    soundedAt: form.soundedAt,
  };
  const { scene, points } = useWatchScene(session, WHOLE_TRAIL, draft);
  const tide = useAnchorTide(anchor, form.tackle, form.soundedAt);

  function dragged(id: string, at: LatLon) {
    const handle = SECTOR_HANDLES.find((name) => name === id);
    if (!handle) setAnchor(at);
    else if (draft.sector) setSector(withHandleAt(anchor, draft.sector, handle, at));
  }
  const apply = form.submit(async () => {
    if (!(await questionPlan(draft, boat))) return;
    onClose();
    await applyPlan(draft, t('anchor.adjust.applied', { radius: writeLength(radiusM, unit, 1) }));
  });

  const chart = (
    <SeaChart
      scene={scene}
      framing={{ key: 'adjust', points }}
      onMarkerDragEnd={dragged}
      onLongPress={setAnchor}
    >
      <Chip icon="touch-app" label={t('anchor.adjust.help')} />
    </SeaChart>
  );
  const actions = (
    <Inline align="stretch">
      <Button grow look="outlined" label={t('common.cancel')} onPress={onClose} />
      <Button grow label={t('anchor.adjust.apply')} onPress={apply} />
    </Inline>
  );
  return (
    <Page bare tools={<StatusLine />}>
      <ChartFrame chart={chart} actions={actions}>
        <TackleFields form={form} names={['rodeM', 'depthM', 'marginM']} />
        <RadiusSum form={form} />
        <RowCard>
          <SwitchRow
            label={t('anchor.adjust.sector')}
            summary={t('anchor.adjust.sectorSummary')}
            value={!!sector}
            onChange={(on) => setSector(on ? firstSector(anchor, boat, radiusM) : null)}
          />
          <Row label={t('anchor.adjust.byBearing')} onPress={() => setByBearing(true)} />
        </RowCard>
        <TideLines tide={tide} />
      </ChartFrame>
      {byBearing && (
        <BearingSheet
          title={t('anchor.adjust.byBearing')}
          boat={boat}
          bearingDeg={boat && bearingTo(boat, anchor)}
          distanceM={boat && metresBetween(boat, anchor)}
          onPlace={setAnchor}
          onClose={() => setByBearing(false)}
        />
      )}
    </Page>
  );
}
