from apps.maintenance.tailoring.refresh import refresh_recommendations


def get_drafts(location):
    """Return the drafts of `location` by category slug."""
    drafts = location.recommendations.filter(status="draft")
    return {draft.category.slug: draft for draft in drafts}


def get_refreshed_drafts(location):
    refresh_recommendations(location=location)
    return get_drafts(location)
