import { createFailure, createSuccess, parseDecimal, type Result } from "../common";
import { mineralSchema, type Mineral } from "../schemas";
import type { RockFamily } from "./rockTable";

function splitNames(commaSeparatedNames: string): string[] {
  return commaSeparatedNames.split(",").map((name) => name.trim());
}

export const MINERAL_NAMES: readonly string[] = splitNames(`
  Quartz, Calcite, Feldspar, Plagioclase, K-feldspar, Biotite, Muscovite, Dolomite, Pyrite,
  Actinolite, Albite, Amphibole, Andalusite, Anhydrite, Ankerite, Apatite, Aragonite, Arsenopyrite,
  Augite, Azurite, Barite, Beryl, Bornite, Cassiterite, Celestine, Chalcedony, Chalcopyrite,
  Chlorite, Chloritoid, Chromite, Chrysocolla, Cinnabar, Clay minerals, Copper, Cordierite,
  Corundum, Diopside, Epidote, Fluorite, Galena, Garnet, Glauconite, Glaucophane, Goethite, Gold,
  Graphite, Gypsum, Halite, Hematite, Hornblende, Ilmenite, Kaolinite, Kyanite, Leucite, Limonite,
  Magnetite, Malachite, Marcasite, Mica, Microcline, Molybdenite, Nepheline, Olivine, Omphacite,
  Opal, Orthoclase, Pyrolusite, Pyroxene, Pyrrhotite, Rhodochrosite, Rutile, Sanidine, Sericite,
  Serpentine, Siderite, Sillimanite, Sphalerite, Staurolite, Stibnite, Sulfur, Talc, Titanite,
  Topaz, Tourmaline, Tremolite, Wolframite, Wollastonite, Zeolite, Zircon`);

/** The minerals most often seen in hand specimen, offered first for a rock of that family. */
export const COMMON_MINERALS_BY_FAMILY: Record<RockFamily, readonly string[]> = {
  clastic: splitNames("Quartz, Feldspar, Muscovite, Clay minerals, Calcite, Glauconite, Hematite"),
  carbonate: splitNames("Calcite, Dolomite, Quartz, Clay minerals, Pyrite, Glauconite, Goethite"),
  chemical: splitNames("Chalcedony, Gypsum, Anhydrite, Halite, Hematite, Magnetite, Goethite"),
  plutonic: splitNames("Quartz, K-feldspar, Plagioclase, Biotite, Hornblende, Pyroxene, Olivine"),
  volcanic: splitNames("Plagioclase, Pyroxene, Olivine, Sanidine, Hornblende, Quartz, Zeolite"),
  metamorphic: splitNames("Quartz, Muscovite, Biotite, Chlorite, Garnet, Plagioclase, Hornblende"),
  tectonic: splitNames("Quartz, Calcite, Chlorite, Sericite, Epidote, Pyrite"),
  unconsolidated: splitNames("Quartz, Feldspar, Mica, Clay minerals, Calcite"),
};

export const FOSSIL_NAMES: readonly string[] = splitNames(`
  Ammonite, Bivalve, Brachiopod, Gastropod, Crinoid, Coral, Belemnite, Echinoid, Trilobite, Plant,
  Burrow, Foraminifera, Algae, Archaeocyath, Blastoid, Bone, Boring, Bryozoan, Calamites,
  Chondrites, Conodont, Coprolite, Crustacean, Cruziana, Fern, Fish, Footprint, Fusulinid,
  Goniatite, Graptolite, Gryphaea, Inoceramid, Insect, Leaf, Nautiloid, Nummulite, Orbitolinid,
  Orthocone, Ostracod, Oyster, Pectinid, Petrified wood, Radiolaria, Rhynchonellid, Root trace,
  Rudist, Rugose coral, Serpulid, Shark tooth, Shell debris, Skolithos, Sponge, Stromatolite,
  Stromatoporoid, Tabulate coral, Terebratulid, Thalassinoides, Tooth, Vertebrate, Zoophycos`);

export const PRESERVATION_TERMS: readonly string[] = splitNames(`
  Complete, Fragments, Internal mould, External mould, Cast, Original shell, In life position,
  Articulated, Reworked, Compressed, Recrystallised, Pyritised, Silicified, Phosphatised,
  Carbon film, Trace`);

/** Returns the sum of the abundances that are given, in percent. */
export function computeTotalAbundance(minerals: readonly Pick<Mineral, "abundancePct">[]): number {
  return minerals.reduce((total, mineral) => total + (mineral.abundancePct ?? 0), 0);
}

/** Formats a mineral with its abundance, if it has one: "Quartz 30%". */
export function formatMineral(mineral: Pick<Mineral, "name" | "abundancePct">): string {
  return mineral.abundancePct === null ? mineral.name : `${mineral.name} ${mineral.abundancePct}%`;
}

/** Parses a typed abundance such as "30" or "30 %". Empty text is no abundance. */
export function parseAbundance(text: string): Result<number | null> {
  if (text.trim() === "") return createSuccess(null);
  const value = parseDecimal(text.replace(/%\s*$/, "")) ?? NaN;
  return mineralSchema.shape.abundancePct.safeParse(value).success
    ? createSuccess(value)
    : createFailure("Use a whole number from 0 to 100");
}
