import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  LinearScale,
  Tooltip,
  type ChartConfiguration,
} from 'chart.js';

Chart.register(BarController, BarElement, CategoryScale, LinearScale, Tooltip);

export interface BarSeries {
  name: string;
  values: readonly number[];
  /** `signed` draws losses grey and gains green. */
  tone: 'action' | 'done' | 'waiting' | 'signed';
}

export interface Bars {
  labels: readonly string[];
  series: readonly BarSeries[];
  format: (value: number) => string;
  axisFormat?: (value: number) => string;
}

function describeChart(
  canvas: HTMLCanvasElement,
  { labels, series, format, axisFormat = format }: Bars,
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
    options: {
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
  const earlier = Chart.getChart(canvas);
  if (earlier) Object.assign(earlier, { data: description.data, options: description.options }).update();
  const chart = earlier ?? new Chart(canvas, description);
  return () => chart.destroy();
}
