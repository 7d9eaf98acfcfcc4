export const TRANSFER_SCHEMA: string[] = [
  `create table transfers (
      sequence integer primary key autoincrement,
      id text not null unique,
      request text not null,
      status text not null,
      error text
    )`,
];
