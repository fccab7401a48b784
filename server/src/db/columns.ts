import { customType, datetime } from 'drizzle-orm/mysql-core';

export const idColumn = customType<{ data: string }>({
  dataType: () => 'varchar(36) character set ascii collate ascii_bin',
});

/** The collation is binary because the default one treats `pål` and `PAL` as equal. */
export const textColumn = customType<{
  data: string;
  config: { length: number };
  configRequired: true;
}>({
  dataType: ({ length }) => `varchar(${length}) character set utf8mb4 collate utf8mb4_bin`,
});

export function instantColumn() {
  return datetime({ mode: 'date', fsp: 3 });
}

/** Stored as text, because the JSON types of MySQL and MariaDB differ. */
export function jsonColumn<Data>() {
  return customType<{ data: Data; driverData: string }>({
    dataType: () => 'mediumtext character set utf8mb4 collate utf8mb4_bin',
    toDriver: (data) => JSON.stringify(data),
    fromDriver: (text) => JSON.parse(text) as Data,
  })();
}

/** Unlike ENUM, it takes a new value without a migration. */
export function codeColumn<Code extends string>() {
  return idColumn().$type<Code>();
}
