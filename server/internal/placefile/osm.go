package placefile

import (
	"context"
	"fmt"
	"hash/fnv"
	"math"
	"os"
	"slices"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"

	"timepoint/server/internal/places"
)

// decoderCount is low because each decoder buffers decoded blocks.
const decoderCount = 1

// osmReader reads an extract in four passes. Relations refer to ways and ways to nodes, but the file holds
// them in the opposite order, and its nodes do not fit in memory.
type osmReader struct {
	path string
	emit emitFunc
	// memberWays holds the ways that locate a relation.
	memberWays  map[osm.WayID]anchor
	anchorNodes []osm.NodeID
	locations   nodeLocations
	towns       townIndex
	seenStreets map[uint64]bool
}

func readOSMFile(ctx context.Context, path string, emit emitFunc) error {
	r := &osmReader{path: path, emit: emit, memberWays: map[osm.WayID]anchor{}, towns: townIndex{}, seenStreets: map[uint64]bool{}}
	if err := r.scan(ctx, r.collectMembers, osm.TypeRelation); err != nil {
		return err
	}
	if err := r.scan(ctx, r.collectAnchors, osm.TypeWay); err != nil {
		return err
	}
	r.locations = newNodeLocations(r.anchorNodes)
	if err := r.scan(ctx, r.collectLocations, osm.TypeNode); err != nil {
		return err
	}
	return r.scan(ctx, r.emitElement, osm.TypeNode, osm.TypeWay, osm.TypeRelation)
}

// scan calls visit for each element of types.
func (r *osmReader) scan(ctx context.Context, visit func(osm.Object) error, types ...osm.Type) error {
	file, err := os.Open(r.path)
	if err != nil {
		return err
	}
	defer file.Close()
	scanner := osmpbf.New(ctx, file, decoderCount)
	defer scanner.Close()
	scanner.SkipNodes = !slices.Contains(types, osm.TypeNode)
	scanner.SkipWays = !slices.Contains(types, osm.TypeWay)
	scanner.SkipRelations = !slices.Contains(types, osm.TypeRelation)
	for scanner.Scan() {
		if err := visit(scanner.Object()); err != nil {
			return err
		}
	}
	return scanner.Err()
}

func (r *osmReader) collectMembers(element osm.Object) error {
	relation := element.(*osm.Relation)
	if classifyTags(relation.Tags, osm.TypeRelation) == categoryNone {
		return nil
	}
	for _, member := range selectAnchorMembers(relation) {
		if member.Type == osm.TypeNode {
			r.anchorNodes = append(r.anchorNodes, osm.NodeID(member.Ref))
		} else {
			r.memberWays[osm.WayID(member.Ref)] = anchor{}
		}
	}
	return nil
}

func (r *osmReader) collectAnchors(element osm.Object) error {
	way := element.(*osm.Way)
	_, isMember := r.memberWays[way.ID]
	if len(way.Nodes) == 0 || (!isMember && classifyTags(way.Tags, osm.TypeWay) == categoryNone) {
		return nil
	}
	wayAnchor := getWayAnchor(way)
	r.anchorNodes = append(r.anchorNodes, slices.Compact(slices.Clone(wayAnchor[:]))...)
	if isMember {
		r.memberWays[way.ID] = wayAnchor
	}
	return nil
}

func (r *osmReader) collectLocations(element osm.Object) error {
	node := element.(*osm.Node)
	r.locations.set(node)
	if classifyTags(node.Tags, osm.TypeNode) == categoryTown {
		r.towns.add(town{point{node.Lat, node.Lon}, formatSourceID(osm.TypeNode, int64(node.ID)), node.Tags.Find("name")})
	}
	return nil
}

func (r *osmReader) emitElement(element osm.Object) error {
	switch element := element.(type) {
	case *osm.Node:
		return r.emitPlace(osm.TypeNode, int64(element.ID), element.Tags, point{element.Lat, element.Lon})
	case *osm.Way:
		if len(element.Nodes) == 0 {
			return nil
		}
		if location, isFound := r.locations.locate(getWayAnchor(element)); isFound {
			return r.emitPlace(osm.TypeWay, int64(element.ID), element.Tags, location)
		}
	case *osm.Relation:
		if location, isFound := r.locateRelation(element); isFound {
			return r.emitPlace(osm.TypeRelation, int64(element.ID), element.Tags, location)
		}
	}
	return nil
}

func (r *osmReader) locateRelation(relation *osm.Relation) (point, bool) {
	for _, member := range selectAnchorMembers(relation) {
		memberAnchor := anchor{osm.NodeID(member.Ref), osm.NodeID(member.Ref)}
		if member.Type == osm.TypeWay {
			memberAnchor = r.memberWays[osm.WayID(member.Ref)]
		}
		if location, isFound := r.locations.locate(memberAnchor); isFound {
			return location, true
		}
	}
	return point{}, false
}

func (r *osmReader) emitPlace(elementType osm.Type, id int64, tags osm.Tags, location point) error {
	placeCategory := classifyTags(tags, elementType)
	if placeCategory == categoryNone {
		return nil
	}
	entry := places.Entry{
		SourceID:       formatSourceID(elementType, id),
		Name:           tags.Find("name"),
		AlternateNames: listAlternateNames(tags),
		Lat:            roundCoordinate(location.lat),
		Lng:            roundCoordinate(location.lng),
		Rank:           getRank(tags),
	}
	nearest, hasTown := r.towns.findNearest(location)
	if placeCategory != categoryTown {
		entry.Locality = nearest.name
	}
	if placeCategory == categoryStreet {
		area := nearest.sourceID
		if !hasTown {
			area = fmt.Sprint(getGridCell(location))
		}
		streetID := hashStreet(area, entry.Name)
		if r.seenStreets[streetID] {
			return nil
		}
		r.seenStreets[streetID] = true
		entry.SourceID = fmt.Sprintf("osm/street/%x", streetID)
	}
	return r.emit(entry)
}

// hashStreet gives the same id to all ways of one name in one area.
func hashStreet(area, name string) uint64 {
	hash := fnv.New64a()
	hash.Write([]byte(area + "/" + places.NormalizeName(name)))
	return hash.Sum64()
}

func formatSourceID(elementType osm.Type, id int64) string {
	return fmt.Sprintf("osm/%s/%d", elementType, id)
}

// roundCoordinate keeps the six decimals that the app stores.
func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*1e6) / 1e6
}
