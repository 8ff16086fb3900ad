import { memo } from 'react';

import { getDay } from '../../../../entities/day';
import type { GridGeometry } from '../../../../entities/worklets/gridGeometry';
import { ColumnsLayer } from '../../../components/WeekGrid/ColumnsLayer';
import { GutterLayer } from '../../../components/WeekGrid/GutterLayer';
import { IdlePeriodsLayer } from '../../../components/WeekGrid/IdlePeriodsLayer';
import { LinesLayer } from '../../../components/WeekGrid/LinesLayer';
import { NowLineLayer } from '../../../components/WeekGrid/NowLineLayer';

type Props = Pick<GridGeometry, 'axis' | 'columns'> & { now: Date | null; hour24: boolean; fontScale: number };

/** The layers behind the blocks. An edit that keeps the axis renders none of them. */
export const FrameLayers = memo(({ axis, columns, now, hour24, fontScale }: Props) => (
  <>
    <ColumnsLayer columns={columns} today={now ? getDay(now) : undefined} />
    <IdlePeriodsLayer axis={axis} columns={columns} />
    <LinesLayer axis={axis} columns={columns} hour24={hour24} />
    <GutterLayer axis={axis} columns={columns} hour24={hour24} fontScale={fontScale} />
    {now && <NowLineLayer axis={axis} columns={columns} now={now} />}
  </>
));
