import { createHash } from "node:crypto";
import { createSecret } from "./grantStore";

/** The clauses of Drive's search syntax that the fake understands. */
const QUERY_CLAUSES = [
    [/^trashed ?= ?false$/, () => file => !file.trashed],
    [/^(name|mimeType) ?= ?'(.*)'$/, (field, value) => file => file[field] === value],
    [/^'(.*)' in parents$/, parentId => file => file.parents.includes(parentId)],
];

/** Returns a predicate for the search string `query`, or `null` if it has an unknown clause. */
export const parseQuery = query => {
    const predicates = query.split(" and ").map(clause => {
        const [pattern, createPredicate] = QUERY_CLAUSES.find(([p]) => p.test(clause)) ?? [];
        return createPredicate?.(...pattern.exec(clause).slice(1));
    });
    return predicates.every(Boolean) ? file => predicates.every(matches => matches(file)) : null;
};

/** Names are not unique in Drive, so this never replaces a file. */
export const addFile = (account, { name, mimeType, parents }, bytes, time) => {
    const file = {
        id: createSecret(),
        name,
        mimeType: mimeType ?? "application/octet-stream",
        parents: parents ?? ["root"],
        trashed: false,
        createdTime: new Date(time).toISOString(),
        bytes,
        ...(bytes && {
            size: String(bytes.length),
            md5Checksum: createHash("md5").update(bytes).digest("hex"),
        }),
    };
    account.driveFiles.set(file.id, file);
    return file;
};

/** Drive returns only the fields that a request names. */
export const selectFields = (file, fields = "id,name,mimeType") =>
    Object.fromEntries(fields.split(",").map(field => [field, file[field]]));
