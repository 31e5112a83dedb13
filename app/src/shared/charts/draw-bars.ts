import { BarController, BarElement, CategoryScale, Chart, LinearScale, Tooltip } from 'chart.js';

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

/** Draws in the theme's present colours, and gives the function that frees the canvas. */
export function drawBars(canvas: HTMLCanvasElement, { labels, series, format, axisFormat = format }: Bars): () => void {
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

  const chart = new Chart(canvas, {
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
  });
  return () => chart.destroy();
}
