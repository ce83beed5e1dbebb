import { createFailure, createSuccess, formatAzimuth, type Result } from "../common";
import { parseBoundedAngle } from "./angleFields";
import type { LineAttitude } from "./attitude";
import { isReversedPair, parseAttitudeSyntax, parseBearing, selectAxisEnd } from "./attitudeSyntax";
import { formatQuadrant } from "./notation";

const SYNTAX_ERROR = "Not read as a line. Write it like 130/25, 25 to 130 or 25 S50E.";

/** Parses a typed line. Two bare numbers are trend/plunge. */
export function parseLineAttitude(text: string): Result<LineAttitude> {
  const syntax = parseAttitudeSyntax(text);
  if (!syntax) return createFailure(SYNTAX_ERROR);
  const bearing = parseBearing(syntax.bearing, "Trend");
  if (!bearing.success) return bearing;
  const plunge = parseBoundedAngle(syntax.inclination, "Plunge");
  if (!plunge.success) return plunge;
  if (syntax.order === "bearingFirst" && isReversedPair(syntax)) {
    return createFailure(
      `Write the trend first, with three digits: ${syntax.inclination}/${syntax.bearing}`,
    );
  }
  if (syntax.quadrantAzimuth === null) {
    return createSuccess({ trend: bearing.data, plunge: plunge.data });
  }

  const trend = selectAxisEnd(bearing.data, syntax.quadrantAzimuth);
  const quadrant = formatQuadrant(syntax.quadrantAzimuth);
  return trend === null
    ? createFailure(
        `${quadrant} lies across a trend of ${formatAzimuth(bearing.data)}°, so the line cannot plunge that way`,
      )
    : createSuccess({ trend, plunge: plunge.data });
}
