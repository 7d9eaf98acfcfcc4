import { Eta } from 'eta';

const eta = new Eta();

/** In `source`, `it` is the data. `<%= %>` escapes its value, and `<%~ %>` inserts markup. */
export function compileTemplate<Data extends object>(source: string): Template<Data> {
  const template = eta.compile(source);
  return (data) => eta.render(template, data);
}

type Template<Data> = (data: Data) => string;
