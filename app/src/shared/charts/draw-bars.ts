import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  LinearScale,
  Tooltip,
  type ChartConfiguration,
  type Plugin,
} from 'chart.js';

Chart.register(BarController, BarElement, CategoryScale, LinearScale, Tooltip);

export interface BarSeries {
  name: string;
  values: readonly number[];
  /** `signed` draws losses grey and gains green. */
  tone: 'action' | 'done' | 'waiting' | 'signed';
}

/** A dashed line through one bar, with its meaning above the plot. */
export interface BarMark {
  bar: number;
  label: string;
}

export interface Bars {
  labels: readonly string[];
  series: readonly BarSeries[];
  mark?: BarMark;
  format: (value: number) => string;
  axisFormat?: (value: number) => string;
}

const MARK_ROOM = 18;
const marks = new WeakMap<HTMLCanvasElement, BarMark | undefined>();

const markPlugin: Plugin<'bar'> = {
  id: 'mark',
  afterDatasetsDraw({ canvas, ctx, chartArea, scales, width }) {
    const mark = marks.get(canvas);
    if (!mark || !scales.x) return;
    const style = getComputedStyle(canvas);
    const x = scales.x.getPixelForValue(mark.bar);
    ctx.save();
    ctx.strokeStyle = ctx.fillStyle = style.getPropertyValue('--kv-waiting');
    ctx.font = `600 12px ${style.fontFamily}`;
    ctx.setLineDash([4, 3]);
    ctx.beginPath();
    ctx.moveTo(x, chartArea.top - 2);
    ctx.lineTo(x, chartArea.bottom);
    ctx.stroke();
    const length = ctx.measureText(mark.label).width;
    ctx.fillText(mark.label, Math.min(x - length / 2, width - length), chartArea.top - 6);
    ctx.restore();
  },
};

function describeChart(
  canvas: HTMLCanvasElement,
  { labels, series, mark, format, axisFormat = format }: Bars,
): ChartConfiguration<'bar'> {
  const style = getComputedStyle(canvas);
  const colour = (token: string): string => style.getPropertyValue(`--kv-${token}`);
  const ticks = { color: colour('muted'), font: { family: style.fontFamily } };
  const datasets = series.map(({ name, values, tone }) => ({
    label: name,
    data: [...values],
    backgroundColor: tone === 'signed' ? values.map((value) => colour(value < 0 ? 'muted' : 'done')) : colour(tone),
    borderRadius: 3,
    maxBarThickness: 32,
  }));

  return {
    type: 'bar',
    data: { labels: [...labels], datasets },
    plugins: [markPlugin],
    options: {
      layout: { padding: { top: mark ? MARK_ROOM : 0 } },
      animation: false,
      maintainAspectRatio: false,
      interaction: { mode: 'index', intersect: false },
      scales: {
        x: {
          stacked: true,
          grid: { display: false },
          border: { display: false },
          ticks: { ...ticks, maxRotation: 0, autoSkipPadding: 16 },
        },
        y: {
          stacked: true,
          grid: { color: colour('line') },
          border: { display: false },
          ticks: { ...ticks, precision: 0, maxTicksLimit: 5, callback: (value) => axisFormat(Number(value)) },
        },
      },
      plugins: {
        tooltip: { callbacks: { label: ({ dataset, parsed }) => `${dataset.label ?? ''}: ${format(parsed.y ?? 0)}` } },
      },
    },
  };
}

/** Draws in the theme's present colours, over the canvas's earlier bars. Gives the function that frees the canvas. */
export function drawBars(canvas: HTMLCanvasElement, bars: Bars): () => void {
  const description = describeChart(canvas, bars);
  marks.set(canvas, bars.mark);
  const earlier = Chart.getChart(canvas);
  if (earlier) Object.assign(earlier, { data: description.data, options: description.options }).update();
  const chart = earlier ?? new Chart(canvas, description);
  return () => chart.destroy();
}
