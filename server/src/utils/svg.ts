export type Point = readonly [x: number, y: number];

/** Markup, nested to any depth. `false` draws nothing. */
export type Shapes = string | false | readonly Shapes[];

export function draw(shapes: Shapes): string {
  return typeof shapes === 'string' ? shapes : shapes ? shapes.map(draw).join('') : '';
}

export function rect(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function ellipse(x: number, y: number, across: number, down: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;
}

export function circle(x: number, y: number, radius: number, fill: string): string {
  return ellipse(x, y, radius, radius, fill);
}

export function polygon(fill: string, ...points: Point[]): string {
  return `<polygon points="${points.join(' ')}" fill="${fill}"/>`;
}

export function line(stroke: string, width: number, ...points: Point[]): string {
  return `<polyline points="${points.join(' ')}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

/** Draws shapes around their own origin, moved and scaled. */
export function placed(x: number, y: number, scale: number, shapes: Shapes): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${draw(shapes)}</g>`;
}

/** Defines a top-to-bottom fill, used as `url(#id)`. */
export function gradient(id: string, top: string, bottom: string): string {
  const stops = `<stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>`;
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`;
}

export function repeat(count: number, shapesAt: (index: number) => Shapes): Shapes {
  return Array.from({ length: count }, (_, index) => shapesAt(index));
}
