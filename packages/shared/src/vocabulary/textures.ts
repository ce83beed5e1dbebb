import { normalizeSearchText } from "../common";
import type { RockFamily } from "./rockTable";

export interface TextureTerm {
  /** The words added to the texture text. They contain no comma. */
  text: string;
  /** The size range that defines the term. */
  sizeRange?: string;
}

export interface TextureGroup {
  label: string;
  terms: readonly TextureTerm[];
}

function createGroup(label: string, texts: readonly string[]): TextureGroup {
  return { label, terms: texts.map((text) => ({ text })) };
}

/** Wentworth (1922) classes. */
const CLASTIC_GRAIN_SIZE: TextureGroup = {
  label: "Grain size",
  terms: [
    { text: "clay", sizeRange: "< 0.004 mm" },
    { text: "silt", sizeRange: "0.004–0.063 mm" },
    { text: "very fine sand", sizeRange: "0.063–0.125 mm" },
    { text: "fine sand", sizeRange: "0.125–0.25 mm" },
    { text: "medium sand", sizeRange: "0.25–0.5 mm" },
    { text: "coarse sand", sizeRange: "0.5–1 mm" },
    { text: "very coarse sand", sizeRange: "1–2 mm" },
    { text: "granules", sizeRange: "2–4 mm" },
    { text: "pebbles", sizeRange: "4–64 mm" },
    { text: "cobbles", sizeRange: "64–256 mm" },
    { text: "boulders", sizeRange: "> 256 mm" },
  ],
};

/** Grabau classes. */
const CARBONATE_GRAIN_SIZE: TextureGroup = {
  label: "Grain size",
  terms: [
    { text: "calcilutite", sizeRange: "< 0.063 mm" },
    { text: "calcarenite", sizeRange: "0.063–2 mm" },
    { text: "calcirudite", sizeRange: "> 2 mm" },
  ],
};

const CRYSTAL_SIZE: TextureGroup = {
  label: "Grain size",
  terms: [
    { text: "fine-grained", sizeRange: "< 1 mm" },
    { text: "medium-grained", sizeRange: "1–5 mm" },
    { text: "coarse-grained", sizeRange: "5–30 mm" },
    { text: "very coarse-grained", sizeRange: "> 30 mm" },
  ],
};

const PYROCLAST_SIZE: TextureGroup = {
  label: "Fragment size",
  terms: [
    { text: "ash", sizeRange: "< 2 mm" },
    { text: "lapilli", sizeRange: "2–64 mm" },
    { text: "blocks and bombs", sizeRange: "> 64 mm" },
  ],
};

const SORTING = createGroup("Sorting", ["well sorted", "moderately sorted", "poorly sorted"]);
const ROUNDNESS = createGroup("Roundness", ["angular", "subangular", "subrounded", "rounded"]);
const SUPPORT = createGroup("Fabric", [
  "clast-supported",
  "matrix-supported",
  "imbricated",
  "graded",
]);
const BEDDING = createGroup("Bedding", [
  "massive",
  "laminated",
  "thin-bedded",
  "thick-bedded",
  "cross-bedded",
  "rippled",
  "bioturbated",
]);

const GROUPS_BY_FAMILY: Record<RockFamily, readonly TextureGroup[]> = {
  clastic: [CLASTIC_GRAIN_SIZE, SORTING, ROUNDNESS, SUPPORT, BEDDING],
  carbonate: [
    CARBONATE_GRAIN_SIZE,
    createGroup("Dunham class", [
      "mudstone",
      "wackestone",
      "packstone",
      "grainstone",
      "boundstone",
      "crystalline",
    ]),
    createGroup("Grains", ["bioclastic", "oolitic", "crinoidal", "peloidal", "oncoidal"]),
    SORTING,
    BEDDING,
  ],
  chemical: [
    CRYSTAL_SIZE,
    createGroup("Fabric", [
      "massive",
      "banded",
      "laminated",
      "nodular",
      "pisolitic",
      "fibrous",
      "earthy",
    ]),
  ],
  plutonic: [
    CRYSTAL_SIZE,
    createGroup("Crystals", ["equigranular", "porphyritic", "ophitic", "poikilitic", "graphic"]),
    createGroup("Fabric", ["massive", "layered", "foliated", "with enclaves"]),
    createGroup("Colour index", ["leucocratic", "mesocratic", "melanocratic"]),
  ],
  volcanic: [
    createGroup("Crystals", ["glassy", "aphanitic", "porphyritic", "spherulitic"]),
    createGroup("Fabric", [
      "massive",
      "vesicular",
      "amygdaloidal",
      "flow-banded",
      "pillowed",
      "columnar",
      "welded",
    ]),
    PYROCLAST_SIZE,
  ],
  metamorphic: [
    CRYSTAL_SIZE,
    createGroup("Fabric", [
      "massive",
      "slaty",
      "schistose",
      "gneissic",
      "lineated",
      "crenulated",
      "mylonitic",
    ]),
    createGroup("Crystals", ["granoblastic", "lepidoblastic", "porphyroblastic", "augen"]),
  ],
  tectonic: [
    CRYSTAL_SIZE,
    createGroup("Fabric", [
      "foliated",
      "S-C fabric",
      "porphyroclastic",
      "brecciated",
      "cohesive",
      "incohesive",
    ]),
    createGroup("Vein fill", ["blocky", "fibrous", "comb", "vuggy"]),
  ],
  unconsolidated: [CLASTIC_GRAIN_SIZE, SORTING, ROUNDNESS, SUPPORT],
};

const GENERAL_GROUPS = [
  CRYSTAL_SIZE,
  SORTING,
  createGroup("Fabric", ["massive", "bedded", "laminated", "foliated", "porphyritic", "vesicular"]),
];

/** Returns the terms that suit `family`, or general terms when no rock type is chosen. */
export function getTextureGroups(family: RockFamily | null): readonly TextureGroup[] {
  return family === null ? GENERAL_GROUPS : GROUPS_BY_FAMILY[family];
}

function isSameTerm(phrase: string, term: TextureTerm): boolean {
  return normalizeSearchText(phrase).trim() === normalizeSearchText(term.text);
}

/** Returns true when one of the comma-separated phrases of `texture` is `term`. */
export function hasTextureTerm(texture: string, term: TextureTerm): boolean {
  return texture.split(",").some((phrase) => isSameTerm(phrase, term));
}

/** Appends `term` to `texture`, or removes it when present. Other phrases keep their text. */
export function toggleTextureTerm(texture: string, term: TextureTerm): string {
  if (hasTextureTerm(texture, term)) {
    const otherPhrases = texture.split(",").filter((phrase) => !isSameTerm(phrase, term));
    return otherPhrases.join(",").trimStart();
  }
  const existingText = texture.trimEnd().replace(/,$/, "");
  return existingText ? `${existingText}, ${term.text}` : term.text;
}
