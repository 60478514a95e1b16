from collections import Counter

import pytest

from handschlag.services.articles import ARTICLE_DIRECTORY, load_articles


@pytest.mark.parametrize(
    ("locale", "expected_title"),
    [("de", "Ummelden nach dem Kauf"), ("en", "Re-registering after you buy")],
)
async def test_guest_receives_articles_in_the_requested_locale(
    guest_client, locale, expected_title
):
    response = await guest_client.get("/articles", params={"locale": locale})

    assert response.json()["items"][0]["title"] == expected_title


async def test_locale_defaults_to_accept_language(guest_client):
    response = await guest_client.get("/articles", headers={"Accept-Language": "de-DE"})

    assert {article["locale"] for article in response.json()["items"]} == {"de"}


async def test_unsupported_locale_is_refused(guest_client):
    response = await guest_client.get("/articles", params={"locale": "fr"})

    assert response.status_code == 422


def test_each_topic_has_at_least_three_articles():
    count_by_topic = Counter(article.topic for article in load_articles("de"))

    assert list(count_by_topic) == ["registration", "insurance", "buying", "selling"]
    assert min(count_by_topic.values()) >= 3


def test_both_locales_have_the_same_articles_and_review_dates():
    german, english = (
        [(article.id, article.topic, article.reviewed_on) for article in load_articles(locale)]
        for locale in ("de", "en")
    )

    assert german == english


def test_every_file_is_served_under_its_own_id():
    served_keys = {
        (article.id, article.locale) for article in load_articles("de") + load_articles("en")
    }

    assert len(served_keys) == len(list(ARTICLE_DIRECTORY.rglob("*.md")))


def test_bodies_hold_no_images_or_front_matter():
    bodies = [article.body_markdown for article in load_articles("de") + load_articles("en")]

    assert [body for body in bodies if "![" in body or "+++" in body] == []
