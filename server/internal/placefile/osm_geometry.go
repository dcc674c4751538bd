package placefile

import (
	"math"
	"slices"

	"github.com/paulmach/osm"
)

// anchor is the pair of nodes whose midpoint locates a way or relation. Keeping only these bounds memory.
type anchor [2]osm.NodeID

// getWayAnchor returns two opposite nodes of an outline, or the middle node of a line. way has nodes.
func getWayAnchor(way *osm.Way) anchor {
	first, middle, last := way.Nodes[0].ID, way.Nodes[len(way.Nodes)/2].ID, way.Nodes[len(way.Nodes)-1].ID
	if first == last {
		return anchor{first, middle}
	}
	return anchor{middle, middle}
}

// selectAnchorMembers returns the nodes and ways that can locate relation, best first.
func selectAnchorMembers(relation *osm.Relation) []osm.Member {
	var members []osm.Member
	for _, roles := range [][]string{{"label"}, {"outer", "outline"}, {""}} {
		for _, member := range relation.Members {
			if member.Type != osm.TypeRelation && slices.Contains(roles, member.Role) {
				members = append(members, member)
			}
		}
	}
	// An extract may lack some members, so keep a few.
	const maxMembers = 4
	return members[:min(len(members), maxMembers)]
}

// nodeLocations holds the coordinates of chosen nodes in sorted slices, which take a third of a map's memory.
type nodeLocations struct {
	ids    []osm.NodeID
	points []point
}

func newNodeLocations(ids []osm.NodeID) nodeLocations {
	slices.Sort(ids)
	ids = slices.Compact(ids)
	return nodeLocations{ids: ids, points: slices.Repeat([]point{{lat: math.NaN()}}, len(ids))}
}

// set ignores a node that was not chosen.
func (n nodeLocations) set(node *osm.Node) {
	if index, isChosen := slices.BinarySearch(n.ids, node.ID); isChosen {
		n.points[index] = point{node.Lat, node.Lon}
	}
}

// locate returns false if the extract lacks a node of a.
func (n nodeLocations) locate(a anchor) (midpoint point, isFound bool) {
	for _, id := range a {
		index, isChosen := slices.BinarySearch(n.ids, id)
		if !isChosen || math.IsNaN(n.points[index].lat) {
			return point{}, false
		}
		midpoint.lat += n.points[index].lat / 2
		midpoint.lng += n.points[index].lng / 2
	}
	return midpoint, true
}
