import {
  createFailure,
  createSuccess,
  formatAzimuth,
  normalizeAzimuth,
  type Result,
} from "../common";
import type { AttitudeNotation } from "../schemas";
import { parseBoundedAngle } from "./angleFields";
import type { PlaneAttitude } from "./attitude";
import {
  isBareNumber,
  isReversedPair,
  parseAttitudeSyntax,
  parseBearing,
  selectAxisEnd,
  type AttitudeSyntax,
} from "./attitudeSyntax";
import { formatQuadrant } from "./notation";

/** A refusal may carry the plane that the text gives when read as a dip direction and a dip. */
export type PlaneParseResult = Result<PlaneAttitude> & { suggestion?: PlaneAttitude };

const SYNTAX_ERROR = "Not read as a plane. Write it like 118/32, N28E 32SE or 32 to 118.";

function parseDipDirectionAndDip(bearing: string, inclination: string): Result<PlaneAttitude> {
  const dipDir = parseBearing(bearing, "Dip direction");
  if (!dipDir.success) return dipDir;
  const dip = parseBoundedAngle(inclination, "Dip");
  return dip.success ? createSuccess({ dipDir: dipDir.data, dip: dip.data }) : dip;
}

function parseBareDipDirectionPair(syntax: AttitudeSyntax): PlaneParseResult {
  const { bearing, inclination } = syntax;
  const result = parseDipDirectionAndDip(bearing, inclination);
  if (!isReversedPair(syntax)) return result;

  const swappedResult = parseDipDirectionAndDip(inclination, bearing);
  if (result.success) return swappedResult;
  // A second number over 90 may also be a mistyped dip, so the user confirms the swap.
  return swappedResult.success ? { ...result, suggestion: swappedResult.data } : result;
}

function parseStrikeAndDip(syntax: AttitudeSyntax, isRightHandRule: boolean): PlaneParseResult {
  const strike = parseBearing(syntax.bearing, "Strike");
  if (!strike.success) return strike;
  const dip = parseBoundedAngle(syntax.inclination, "Dip");
  if (!dip.success) return dip;
  const rightHandDipDir = normalizeAzimuth(strike.data + 90);

  if (syntax.quadrantAzimuth === null) {
    if (isRightHandRule || dip.data === 0 || dip.data === 90) {
      return createSuccess({ dipDir: rightHandDipDir, dip: dip.data });
    }
    const sides = `${formatQuadrant(rightHandDipDir)} or ${formatQuadrant(rightHandDipDir + 180)}`;
    return createFailure(`Add the side it dips to after the dip: ${sides}`);
  }

  const dipDir = selectAxisEnd(rightHandDipDir, syntax.quadrantAzimuth);
  if (dipDir !== null) return createSuccess({ dipDir, dip: dip.data });
  const quadrant = formatQuadrant(syntax.quadrantAzimuth);
  return {
    success: false,
    error: `${quadrant} lies along a strike of ${formatAzimuth(strike.data)}°, so the plane cannot dip that way`,
    suggestion: {
      dipDir: selectAxisEnd(strike.data, syntax.quadrantAzimuth) ?? strike.data,
      dip: dip.data,
    },
  };
}

/** Parses a typed plane. `notation` settles only what two bare numbers mean. */
export function parsePlaneAttitude(text: string, notation: AttitudeNotation): PlaneParseResult {
  const syntax = parseAttitudeSyntax(text);
  if (!syntax || syntax.order === "inclinationFirst") return createFailure(SYNTAX_ERROR);
  if (syntax.order === "arrow") return parseDipDirectionAndDip(syntax.bearing, syntax.inclination);

  const isBarePair = isBareNumber(syntax.bearing) && syntax.quadrantAzimuth === null;
  if (isBarePair && notation === "dipDirectionDip") return parseBareDipDirectionPair(syntax);
  if (isBarePair && isReversedPair(syntax) && Number(syntax.inclination) <= 90) {
    return createFailure(
      `Write the strike first, with three digits: ${syntax.inclination}/${syntax.bearing}`,
    );
  }
  return parseStrikeAndDip(syntax, isBarePair && notation === "rightHandRule");
}
