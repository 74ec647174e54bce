"""Schemathesis against openapi.json: no 5xx, and no response that the document lacks."""

import asyncio
import json
import os
from pathlib import Path
from random import Random

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from karwan.rules import Role
from tests.access import ACCESS
from tests.faults.valid_values import create_valid_values
from tests.faults.workers import run_worker

SEED = int(os.environ.get("FUZZING_SEED", "1"))
CASES_PER_MODE = int(os.environ.get("FUZZING_CASES", "10"))
# Generated ids, phone numbers and versions are all refused, so most fields get a valid value.
VALID_VALUE_PROBABILITY = 0.75
DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
ROUTES_WITH_INPUT = [route for route in ACCESS if route != "GET /health"]
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def get_operation(route):
    method, path = route.split()
    return SCHEMA[path][method]


def list_roles(route):
    return sorted(ACCESS[route].roles or Role)


def generate_cases(route, mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=CASES_PER_MODE,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(get_operation(route).as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def build_valid_case(route, valid_values):
    operation = get_operation(route)
    definition = operation.definition.raw

    def pick_values(names):
        return {name: valid_values[name] for name in names if name in valid_values}

    parts = {
        "path_parameters": pick_values(parameter.name for parameter in operation.path_parameters),
        "query": pick_values(parameter.name for parameter in operation.query),
    }
    if definition.get("requestBody", {}).get("required"):
        [(media_type, content)] = definition["requestBody"]["content"].items()
        body_schema = DOCUMENT["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]
        parts |= {"media_type": media_type, "body": pick_values(body_schema["properties"])}
    return operation.Case(**parts)


def insert_valid_values(case, valid_values, random):
    for part in (case.path_parameters, case.query, case.body):
        if not isinstance(part, dict):
            continue
        for name in part:
            if name in valid_values and random.random() < VALID_VALUE_PROBABILITY:
                part[name] = valid_values[name]


@pytest.fixture(scope="module")
def worker(settings):
    with run_worker(settings) as worker:
        yield worker


@pytest.fixture
def send_case(worker, clients):
    """Send a case with a role's token. A response that fails a check raises."""

    async def call_and_validate(case, role):
        return await asyncio.to_thread(
            case.call_and_validate,
            base_url=f"http://{worker.address}",
            headers={"Authorization": f"Bearer {clients[role].access_token}"},
            checks=CHECKS,
            timeout=60,
        )

    return call_and_validate


@pytest.mark.parametrize("route", ACCESS)
async def test_valid_request_succeeds_as_documented(factory, kabul, clients, send_case, route):
    for role in list_roles(route):
        valid_values = await create_valid_values(factory, kabul, clients, route)

        response = await send_case(build_valid_case(route, valid_values), role)

        assert response.status_code < 300, f"{role}: {response.text}"


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
async def test_generated_requests_get_documented_responses(
    factory, kabul, clients, send_case, route
):
    random = Random(f"{SEED} {route}")
    valid_values = await create_valid_values(factory, kabul, clients, route)
    cases = [case for mode in GenerationMode for case in generate_cases(route, mode)]

    for case in cases:
        insert_valid_values(case, valid_values, random)
        response = await send_case(case, random.choice(list_roles(route)))

        assert response.status_code < 500
        if response.status_code < 300 and case.method != "GET":
            valid_values = await create_valid_values(factory, kabul, clients, route)
