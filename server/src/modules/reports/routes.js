import { describeCheck, idSchema, reasonSchema } from "@doodhbahi/domain/schemas/fields";
import { reportFiltersSchema } from "@doodhbahi/domain/schemas/reports";
import { z } from "zod";
import { sendCsv } from "../../http/csv.js";
import { createPageSchema } from "../../http/pagination.js";
import { requireRole } from "../../http/scope.js";
import { parseInput } from "../../http/validation.js";
import { REPORTS } from "./definitions.js";
import { isGroupedByRecord } from "./queries.js";
import { getDashboard, getReport, prepareReportFile } from "./service.js";

function createReportQuerySchema(groupings) {
  const groupNames = Object.keys(groupings);
  return reportFiltersSchema
    .safeExtend({
      // A reject reason is the longest name or key of a row.
      ...createPageSchema([reasonSchema, reasonSchema]).shape,
      group_by: z.enum(groupNames).default(groupNames[0]),
      include_descendants: z.stringbool().optional(),
      format: z.enum(["json", "csv"]).optional(),
    })
    .refine(
      ({ group_by, cursor }) =>
        !cursor || !isGroupedByRecord(groupings[group_by]) || idSchema.safeParse(cursor[1]).success,
      {
        ...describeCheck("invalid", "must be a next_cursor value of this group_by", ["cursor"]),
        when: ({ issues }) => issues.length === 0,
      },
    );
}

export function addReportRoutes(router, context) {
  const requireReader = requireRole("admin", "processor");

  router.get("/dashboard", requireReader, async (request, response) => {
    response.json(
      await getDashboard(context, request.scope, parseInput(reportFiltersSchema, request.query)),
    );
  });

  for (const [reportName, groupings] of Object.entries(REPORTS)) {
    const querySchema = createReportQuerySchema(groupings);

    router.get(`/reports/${reportName}`, requireReader, async (request, response) => {
      const query = parseInput(querySchema, request.query);
      const grouping = groupings[query.group_by];
      if (query.format === "csv") {
        const file = await prepareReportFile(context, request.scope, reportName, grouping, query);
        await sendCsv(context.pool, response, file);
      } else {
        response.json(await getReport(context, request.scope, grouping, query));
      }
    });
  }
}
