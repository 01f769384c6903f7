"use client";

import {
  type FeaturedOrderInput,
  featuredOrderInputSchema,
  MAX_FEATURED_PLACE_COUNT,
} from "@leylek/shared/staff";
import { Plus, Star } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";

import { Select } from "@/components/form/choice-fields";
import { FieldError } from "@/components/form/field";
import { OrderButtons } from "@/components/form/order-buttons";
import { StaffForm } from "@/components/form/staff-form";
import { CellText } from "@/components/portal/data-table";
import { SectionCard } from "@/components/portal/section-card";
import { Button } from "@/components/ui/button";
import { VisibilityChip } from "@/components/ui/chip";
import { Thumbnail } from "@/components/ui/media-image";
import { StateMessage } from "@/components/ui/state-message";

import { saveFeaturedOrder } from "../actions";

export interface PlaceSummary {
  id: string;
  name: string;
  location: string;
  photoFileName: string | undefined;
  isHidden: boolean;
}

interface PlaceChooserProps {
  places: PlaceSummary[];
  onAdd: (placeId: string) => void;
}

function PlaceChooser({ places, onAdd }: PlaceChooserProps): ReactElement {
  const [placeId, setPlaceId] = useState("");

  function addPlace(): void {
    onAdd(placeId);
    setPlaceId("");
  }

  return (
    <>
      <Select
        aria-label="Place to add"
        value={placeId}
        onChange={({ target }) => setPlaceId(target.value)}
      >
        <option value="">Choose a place…</option>
        {places.map(({ id, name, location }) => (
          <option key={id} value={id}>
            {name} ({location})
          </option>
        ))}
      </Select>
      <Button icon={Plus} disabled={placeId === ""} onClick={addPlace}>
        Add to the end
      </Button>
    </>
  );
}

function FeaturedFields({ places }: { places: PlaceSummary[] }): ReactElement {
  const { field, fieldState } = useController<FeaturedOrderInput, "placeIds">({ name: "placeIds" });
  const { value: placeIds, onChange: setPlaceIds } = field;
  const featuredPlaces = placeIds.flatMap(
    (placeId) => places.find(({ id }) => id === placeId) ?? [],
  );

  return (
    <div className="grid items-start gap-4 lg:grid-cols-[1fr_26rem]">
      <div className="card">
        {featuredPlaces.length === 0 && (
          <StateMessage
            icon={Star}
            title="Nothing is featured"
            message="Add a place to show the carousel on Home."
          />
        )}
        <ol aria-label="Featured places" className="divide-y">
          {featuredPlaces.map(({ id, name, location, photoFileName, isHidden }, index) => (
            <li key={id} className="flex items-center gap-3 px-4 py-2.5 *:last:ml-auto">
              <span className="w-6 shrink-0 text-center font-extrabold text-secondary tabular-nums">
                {index + 1}
              </span>
              <Thumbnail fileName={photoFileName} />
              <CellText text={<b className="font-bold">{name}</b>} detail={location} />
              {isHidden && <VisibilityChip isHidden />}
              <OrderButtons
                itemLabel={name}
                index={index}
                itemCount={featuredPlaces.length}
                onMove={(_index, newIndex) =>
                  setPlaceIds(placeIds.toSpliced(index, 1).toSpliced(newIndex, 0, id))
                }
                onRemove={() => setPlaceIds(placeIds.toSpliced(index, 1))}
              />
            </li>
          ))}
        </ol>
      </div>
      <SectionCard
        title="Feature another place"
        description={`${placeIds.length} of at most ${MAX_FEATURED_PLACE_COUNT} places are featured.`}
      >
        <PlaceChooser
          places={places.filter(({ id, isHidden }) => !isHidden && !placeIds.includes(id))}
          onAdd={(placeId) => setPlaceIds([...placeIds, placeId])}
        />
        <FieldError message={fieldState.error?.message} />
      </SectionCard>
    </div>
  );
}

interface FeaturedFormProps {
  places: PlaceSummary[];
  featuredPlaceIds: string[];
}

export function FeaturedForm({ places, featuredPlaceIds }: FeaturedFormProps): ReactElement {
  return (
    <StaffForm
      schema={featuredOrderInputSchema}
      storedValues={{ placeIds: featuredPlaceIds, previousPlaceIds: featuredPlaceIds }}
      saveAction={saveFeaturedOrder}
      namesById={Object.fromEntries(places.map(({ id, name }) => [id, name]))}
    >
      <FeaturedFields places={places} />
    </StaffForm>
  );
}
